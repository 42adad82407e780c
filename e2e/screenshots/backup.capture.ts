import { MAX_BACKUP_ACCOUNT_BYTES } from "@/api/contract/backup";
import { createUniqueEmail } from "@/server/test/requests";
import { seedEveryKind } from "@/test/seedEveryKind";
import {
	enterMailedCode,
	expectStatus,
	getCodeField,
	openBackupScreen,
	signIn,
	toggleBackup,
} from "../support/backup";
import { expect } from "../support/fixtures";
import { test } from "../support/serverFixtures";
import { captureScreen } from "./captureScreen";

for (const keyboard of ["0", "1"]) {
	test(`signing in with keyboard=${keyboard}`, async ({ app, page, server }) => {
		const suffix = keyboard === "1" ? "-keyboard" : "";
		const email = `learner${suffix}@example.com`;
		await app.launchApp({ parameters: { keyboard } });
		await openBackupScreen(app);
		await app.tapButtons("Sign in");
		await captureScreen(page, `backup-email${suffix}`);
		await page.getByRole("textbox", { name: "Email" }).fill("learner@example");
		await app.tapButtons("Send code");
		await page.getByRole("textbox", { name: "Email" }).focus();
		await captureScreen(page, `backup-email-invalid${suffix}`);
		await page.getByRole("textbox", { name: "Email" }).fill(email);
		await app.tapButtons("Send code");
		await getCodeField(app).fill("481");
		await captureScreen(page, `backup-code${suffix}`);
		await getCodeField(app).fill("481000");
		await expect(page.getByText("That code didn't work")).toBeVisible();
		await captureScreen(page, `backup-code-wrong${suffix}`);
		await enterMailedCode(app, server, email);
	});
}

test("backing up and restoring", async ({ app, page, server }) => {
	const email = "restore@example.com";
	await app.launchApp({ seed: seedEveryKind });
	await signIn(app, server, email);
	await expectStatus(app, "Backup is off");
	await captureScreen(page, "backup-off");
	await page.route("**/backup/worksheetFile/**", () => undefined);
	const fileRequest = page.waitForRequest("**/backup/worksheetFile/**");
	await toggleBackup(app);
	await fileRequest;
	await captureScreen(page, "backup-uploading");
	await page.unrouteAll();
	await expectStatus(app, "Everything is backed up");
	await captureScreen(page, "backup-complete");

	await app.launchApp({ settings: {} });
	await signIn(app, server, email);
	await expectStatus(app, "We found your backup");
	await captureScreen(page, "backup-restore-offered");
	const pictureRoute = new Promise((resolve) => page.route("**/backup/picture/**", resolve));
	await app.tapButtons("Restore");
	const route = await pictureRoute;
	await captureScreen(page, "backup-restoring");
	await route.abort();
	await expectStatus(app, "Restore is paused");
	await captureScreen(page, "backup-restore-paused");
});

test("backup problems", async ({ app, page, server }) => {
	const email = createUniqueEmail();
	await app.launchApp({ seed: seedEveryKind });
	await signIn(app, server, email);
	await expectStatus(app, "Backup is off");
	await app.setAirplaneMode(true);
	await toggleBackup(app);
	await expectStatus(app, "Can't reach your backup");
	await captureScreen(page, "backup-offline");
	await server.queryDatabase("update accounts set used_bytes = $1 where email = $2", [
		MAX_BACKUP_ACCOUNT_BYTES - 20_000,
		email,
	]);
	await app.setAirplaneMode(false);
	await expectStatus(app, "Some work isn't backed up");
	await captureScreen(page, "backup-full");
	await server.queryDatabase("delete from accounts where email = $1", [email]);
	await app.tapButtons("Retry");
	await expectStatus(app, "Sign in again");
	await captureScreen(page, "backup-expired");
	await app.tapButtons("Delete account");
	await captureScreen(page, "backup-delete-account");
	await app.tapButtons("Cancel");
	await captureScreen(page, "backup-account");
	await app.tapButtons("Sign out");
	await page.getByRole("dialog").getByRole("button", { name: "Sign out" }).tap();
	await expectStatus(app, "Keep your work safe");
	await captureScreen(page, "backup-signed-out");
});
