import { BACKUP_KINDS } from "@/api/contract/backup";
import { createUniqueEmail } from "@/server/test/requests";
import { readContentTables, seedEveryKind } from "@/test/seedEveryKind";
import { seedDocument } from "@/test/seedRecords";
import {
	enterMailedCode,
	expectStatus,
	getCodeField,
	openBackupScreen,
	requestCode,
	signIn,
	toggleBackup,
} from "./support/backup";
import { EditorDriver } from "./support/EditorDriver";
import { expect } from "./support/fixtures";
import { PreviewApp } from "./support/PreviewApp";
import { test as serverTest } from "./support/serverFixtures";

const test = serverTest.extend({
	/** The app in a browser context of its own. */
	secondApp: async ({ app, browser }, use) => {
		serverTest.slow();
		const context = await browser.newContext();
		await use(new PreviewApp(await context.newPage(), app.previewUrl, app.parameters));
		await context.close();
	},
});

/** Maps the path of each file, below its profile's directory, to its bytes. */
function readFiles(app) {
	return app.page.evaluate(async () => {
		const getResult = (request) =>
			new Promise((resolve) => request.addEventListener("success", () => resolve(request.result)));
		const store = (await getResult(indexedDB.open("penlight"))).transaction("files").objectStore("files");
		const [paths, contents] = await Promise.all([getResult(store.getAllKeys()), getResult(store.getAll())]);
		return Object.fromEntries(
			paths.flatMap((path, index) =>
				path.startsWith("profiles/") ? [[path.split("/").slice(2).join("/"), contents[index].join()]] : [],
			),
		);
	});
}

async function readContent(app) {
	const [{ id: profileId }] = await app.queryDatabase("SELECT id FROM profiles");
	return {
		tables: await readContentTables((statement) => app.queryDatabase(statement)),
		files: await readFiles(app),
		settings: await app.page.evaluate(
			(key) => JSON.parse(localStorage.getItem(key)),
			`settings.${profileId}`,
		),
	};
}

/** Signs in to a new account and completes a backup. Returns the account's email. */
async function completeFirstBackup(app, server) {
	const email = createUniqueEmail();
	await signIn(app, server, email);
	await toggleBackup(app);
	await expectStatus(app, "Everything is backed up");
	return email;
}

test("backs up every kind and restores it identically on a fresh install", async ({
	app,
	secondApp,
	server,
}) => {
	await app.launchApp({ seed: seedEveryKind, settings: { font: "openDyslexic", fontSize: 28 } });
	const email = await completeFirstBackup(app, server);
	const entries = await server.getJson("/backup", await server.signIn(email));
	expect(new Set(entries.map((entry) => entry.kind))).toEqual(new Set(BACKUP_KINDS));

	await secondApp.launchApp();
	await signIn(secondApp, server, email);
	await secondApp.tapButtons("Restore");
	await expect(secondApp.page.getByText("Your work is restored")).toBeVisible();
	await secondApp.restartApp();
	await expect(secondApp.getButton("Options for Essay plan")).toBeVisible();
	expect(await readContent(secondApp)).toEqual(await readContent(app));
});

test("uploads writing done offline after reconnecting", async ({ app, secondApp, page, server }) => {
	await app.launchApp();
	const email = await completeFirstBackup(app, server);
	await app.restartApp();
	await app.setAirplaneMode(true);
	const editor = new EditorDriver(app);
	await editor.createDocument();
	await editor.typeText("Lava cools");
	await expect(page.getByText("Saved on this device; cloud copy will retry")).toBeVisible();

	const upload = page.waitForResponse((response) => response.url().includes("/backup/document/"));
	await app.setAirplaneMode(false);
	await upload;
	await secondApp.launchApp();
	await signIn(secondApp, server, email);
	await secondApp.tapButtons("Restore", "Back");
	await secondApp.openTab("Library");
	await secondApp.openItem("Lava cools");
	await new EditorDriver(secondApp).expectText("Lava cools");
});

test("refuses a wrong code", async ({ app, page, server }) => {
	const email = createUniqueEmail();
	await app.launchApp();
	await openBackupScreen(app);
	await requestCode(app, email);
	await expect(getCodeField(app)).toBeVisible();
	await getCodeField(app).fill(server.inbox.getLatestCode(email) === "000000" ? "111111" : "000000");
	await expect(page.getByText("That code didn't work")).toBeVisible();
});

test("signs in with a code that was sent again", async ({ app, page, server }) => {
	const email = createUniqueEmail();
	await page.clock.install();
	await app.launchApp();
	await openBackupScreen(app);
	await requestCode(app, ` ${email.toUpperCase()} `);
	await expect(getCodeField(app)).toBeVisible();
	await page.clock.fastForward(30_000);
	await app.tapButtons("Send a new code");
	await expect(page.getByText("We sent a new code")).toBeVisible();
	await enterMailedCode(app, server, email);
});

test("explains an unreachable server at sign-in", async ({ app, page }) => {
	await app.launchApp();
	await app.setAirplaneMode(true);
	await openBackupScreen(app);
	await requestCode(app, createUniqueEmail());
	await expect(page.getByText("Can't connect. Check the internet, then try again.")).toBeVisible();
});

test("deletes the account and keeps local work", async ({ app, server }) => {
	await app.launchApp({ seed: seedDocument });
	const email = await completeFirstBackup(app, server);
	await app.tapButtons("Delete account", "Delete account and backup");
	await expect(app.getButton("Sign in")).toBeVisible();
	expect(await server.getJson("/backup", await server.signIn(email))).toEqual([]);
	expect(await app.queryDatabase("SELECT title FROM documents")).toEqual([{ title: "Essay" }]);
});
