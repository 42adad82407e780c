import { ADULT_PIN } from "@/test/seedAdultPin";

export function enterPin(app, pin = ADULT_PIN) {
	return app.tapButtons(...pin);
}

/** Completes the "Choose an adult PIN" dialog. */
export async function chooseNewPin(app, pin = ADULT_PIN) {
	await enterPin(app, pin);
	await enterPin(app, pin);
	await app.tapButtons("I have written it down");
}
