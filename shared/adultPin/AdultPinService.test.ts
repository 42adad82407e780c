import { randomUUID } from "node:crypto";
import { FakeKeyValueStore } from "@/test/fakes/FakeKeyValueStore";
import { nodeCryptography } from "@/test/fakes/nodeCryptography";
import { AdultPinService } from "./AdultPinService";

const PIN = "4827";
let services;
let pinService;
let recoveryCode;

beforeEach(async () => {
	jest.useFakeTimers();
	services = { keyValueStore: new FakeKeyValueStore(), cryptography: nodeCryptography, createId: randomUUID };
	pinService = new AdultPinService(services);
	recoveryCode = await pinService.setPin(PIN);
});

afterEach(() => jest.useRealTimers());

async function enterWrongPins(attemptCount) {
	for (let index = 0; index < attemptCount; index++) await pinService.verifyPin("0000");
}

describe("AdultPinService", () => {
	it.each([
		[PIN, true],
		["0000", false],
	])("verifies %s as %s after a restart", async (pin, expected) => {
		expect(await new AdultPinService(services).verifyPin(pin)).toBe(expected);
	});

	it("salts the hash", async () => {
		const firstHash = pinService.store.getState().credentials.pinHash;
		await pinService.setPin(PIN);
		expect(pinService.store.getState().credentials.pinHash).not.toBe(firstHash);
	});

	it("refuses the right PIN after five wrong tries", async () => {
		await enterWrongPins(5);
		expect(await pinService.verifyPin(PIN)).toBe(false);
	});

	it("accepts the right PIN a minute later", async () => {
		await enterWrongPins(5);
		jest.advanceTimersByTime(60_000);
		expect(await pinService.verifyPin(PIN)).toBe(true);
	});

	it("counts only consecutive wrong tries", async () => {
		await enterWrongPins(4);
		await pinService.verifyPin(PIN);
		await enterWrongPins(4);
		expect(pinService.getLockoutSeconds()).toBe(0);
	});

	it("continues the countdown after a restart", async () => {
		await enterWrongPins(5);
		jest.advanceTimersByTime(20_000);
		expect(new AdultPinService(services).getLockoutSeconds()).toBe(40);
	});

	it("keeps the lockout to a minute when the clock is set back", async () => {
		await enterWrongPins(5);
		jest.setSystemTime(Date.now() - 3_600_000);
		expect(pinService.getLockoutSeconds()).toBe(60);
	});

	it("accepts the recovery code in lower case, with spaces and look-alike letters", async () => {
		const typedCode = ` ${recoveryCode.toLowerCase().replaceAll("-", " ").replaceAll("0", "o").replaceAll("1", "l")} `;
		expect(await pinService.verifyRecoveryCode(typedCode)).toBe(true);
	});

	it("voids the recovery code once a new PIN is set", async () => {
		await pinService.setPin("1593");
		expect(await pinService.verifyRecoveryCode(recoveryCode)).toBe(false);
	});

	it("records when the recovery code was used", async () => {
		await pinService.verifyRecoveryCode(recoveryCode);
		expect(pinService.store.getState().recoveryCodeUsedAt).toBe(Date.now());
	});

	it("unlocks Settings when the PIN is removed", () => {
		pinService.store.setState({ isSettingsLocked: true });
		pinService.removePin();
		expect(pinService.store.getState().isSettingsLocked).toBe(false);
	});
});
