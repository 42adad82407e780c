import { expect } from "./fixtures";

export async function openBackupScreen(app) {
	await app.openTab("Settings");
	await app.page.getByRole("button", { name: /^Backup, / }).tap();
}

/** Starts on the Backup screen. */
export async function requestCode(app, email) {
	await app.tapButtons("Sign in");
	await app.page.getByRole("textbox", { name: "Email" }).fill(email);
	await app.tapButtons("Send code");
}

export function getCodeField(app) {
	return app.page.getByRole("textbox", { name: "6-digit code" });
}

export async function enterMailedCode(app, server, email) {
	await expect(getCodeField(app)).toBeVisible();
	await getCodeField(app).fill(server.inbox.getLatestCode(email));
	await expect(app.getButton("Sign out")).toBeVisible();
}

/** Starts on a tab, and ends on the Backup screen. */
export async function signIn(app, server, email) {
	await openBackupScreen(app);
	await requestCode(app, email);
	await enterMailedCode(app, server, email);
}

export async function toggleBackup(app) {
	await app.page.getByRole("switch", { name: "Back up my work" }).tap();
}

export async function expectStatus(app, title) {
	await expect(app.page.getByRole("heading", { name: title })).toBeVisible();
}
