import { screen, userEvent } from "@testing-library/react-native";

/** Presses each button in turn, once it is on the screen and enabled. */
export async function pressButtons(...names) {
	for (const name of names)
		await userEvent.press(await screen.findByRole("button", { name, disabled: false }));
}
