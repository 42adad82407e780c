import { createLearner } from "@/features/adult/services/learners";
import { seedAdultPin } from "@/test/seedAdultPin";
import { seedVocabBar } from "@/test/seedRecords";
import { enterPin } from "../support/adultPin";
import { expect, test } from "../support/fixtures";
import { captureScreen } from "./captureScreen";

test("learners", async ({ app, page }) => {
	await app.launchApp({
		seed: (storage) => {
			for (const name of ["Learner B", "Year 9 geography group, second tablet"]) createLearner(storage, name);
			seedVocabBar(storage);
		},
	});
	await app.tapButtons("Options for Volcanoes", "Copy to other learners");
	await expect(app.getButton("Copy")).toBeInViewport();
	await captureScreen(page, "learners-copy");
	await app.tapButtons("Close", "Learners: Me");
	await captureScreen(page, "learners");
	await app.tapButtons("Add a learner");
	await page.getByRole("textbox", { name: "Name" }).fill("Learner C");
	await captureScreen(page, "learners-add");
});

test("setting a PIN", async ({ app, page }) => {
	await app.launchApp();
	await app.openTab("Settings");
	await app.tapButtons("Adult PIN, Off");
	await captureScreen(page, "pin-off");
	await app.tapButtons("Set a PIN");
	await enterPin(app);
	await enterPin(app);
	await expect(page.getByText("Write this code down")).toBeVisible();
	await captureScreen(page, "pin-recovery-code");
	await app.tapButtons("I have written it down");
	await captureScreen(page, "pin-on");
});

test("entering a PIN", async ({ app, page }) => {
	await app.launchApp({ seed: (storage) => seedAdultPin(storage, { isSettingsLocked: true }) });
	await app.openTab("Settings");
	await captureScreen(page, "settings-locked");
	await app.tapButtons("Unlock Settings", "0", "0");
	await captureScreen(page, "pin-entry");
	await enterPin(app, "0".repeat(18));
	await captureScreen(page, "pin-lockout");
	await app.tapButtons("Forgotten the PIN?");
	await page.getByRole("textbox", { name: "Recovery code" }).fill("7K2M");
	await captureScreen(page, "pin-forgotten");
});
