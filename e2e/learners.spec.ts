import { createLearner } from "@/features/adult/services/learners";
import { seedAdultPin } from "@/test/seedAdultPin";
import { seedDocument, seedVocabBar } from "@/test/seedRecords";
import { chooseNewPin, enterPin } from "./support/adultPin";
import { expect, test } from "./support/fixtures";

test("adding a second learner offers a PIN, which then guards switching", async ({ app, page }) => {
	await app.launchApp();
	await app.tapButtons("Learners: Me", "Add a learner");
	await page.getByRole("textbox", { name: "Name" }).fill("Learner B");
	await app.tapButtons("Add", "Set a PIN");
	await chooseNewPin(app);
	await app.tapButtons("Back", "Learners: Me");
	await expect(page.getByText("Enter the adult PIN")).toBeVisible();
});

test("another learner sees only the bar that was copied to them", async ({ app, page }) => {
	await app.launchApp({
		seed: (storage) => {
			createLearner(storage, "Learner B");
			seedDocument(storage, { title: "Private essay" });
			seedVocabBar(storage, { title: "Volcanoes" });
		},
	});
	await app.tapButtons("Options for Volcanoes", "Copy to other learners", "Copy", "Learners: Me");
	await page.getByRole("radio", { name: "Learner B" }).tap();
	await expect(app.getButton("Learners: Learner B")).toBeVisible();
	await expect(page.getByRole("button", { name: /^Options for/ })).toHaveAccessibleName(
		"Options for Volcanoes",
	);
});

test("the lockout after five wrong PINs survives a restart", async ({ app, page }) => {
	await app.launchApp({ seed: seedAdultPin });
	await app.tapButtons("Learners: Me");
	await enterPin(app, "0000".repeat(5));
	await expect(page.getByText(/Too many tries/)).toBeVisible();
	await app.restartApp();
	await app.tapButtons("Learners: Me");
	await expect(app.getButton("1")).toBeDisabled();
});

test("the recovery code sets a new PIN that unlocks Settings", async ({ app, page }) => {
	const recoveryCode = await app.launchApp({
		seed: (storage) => seedAdultPin(storage, { isSettingsLocked: true }),
	});
	await app.openTab("Settings");
	await app.tapButtons("Unlock Settings", "Forgotten the PIN?");
	await page.getByRole("textbox", { name: "Recovery code" }).fill(recoveryCode);
	await app.tapButtons("Choose a new PIN");
	await chooseNewPin(app, "1593");
	await app.openTab("Library");
	await app.openTab("Settings");
	await app.tapButtons("Unlock Settings");
	await enterPin(app, "1593");
	await expect(app.getButton("Hear this voice")).toBeVisible();
});
