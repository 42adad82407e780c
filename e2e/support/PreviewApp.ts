import { createSettingsStore } from "@/shared/settings/settingsStore";
import { createFakeStorage, PROFILE_ID } from "@/test/createFakeStorage";

/** Copies seeded storage into the browser stores that the preview's stand-ins read. */
async function installStorage(page, previewUrl, { connection, fileStore, keyValueStore }) {
	const files = [...fileStore.files, ["penlight.db", connection.export()]].map(([path, bytes]) => [
		path,
		Buffer.from(bytes).toString("base64"),
	]);
	// Any same-origin document gives access to the stores without starting the app.
	await page.goto(`${previewUrl}/metadata.json`);
	await page.evaluate(
		async ({ files, values }) => {
			for (const [key, value] of values) localStorage.setItem(key, value);
			const request = indexedDB.open("penlight");
			request.onupgradeneeded = () => request.result.createObjectStore("files");
			await new Promise((resolve) => request.addEventListener("success", resolve));
			const transaction = request.result.transaction("files", "readwrite");
			for (const [path, base64] of files)
				transaction.objectStore("files").put(
					Uint8Array.from(atob(base64), (character) => character.charCodeAt(0)),
					path,
				);
			await new Promise((resolve) => transaction.addEventListener("complete", resolve));
		},
		{ files, values: [...keyValueStore.values] },
	);
}

/** Drives the preview in one page. */
export class PreviewApp {
	constructor(page, previewUrl, parameters) {
		this.page = page;
		this.previewUrl = previewUrl;
		this.parameters = parameters;
	}

	/** Starts a fresh install. `seed` receives storage for the functions in test/seedRecords, and its result is returned. */
	async launchApp({ seed, settings, parameters } = {}) {
		let seedResult;
		if (seed || settings) {
			const storage = await createFakeStorage();
			createSettingsStore({ ...storage, regionCode: "GB" }, PROFILE_ID).setState({ ...settings });
			seedResult = await seed?.(storage);
			await installStorage(this.page, this.previewUrl, storage);
		}
		await this.page.goto(`${this.previewUrl}/?${new URLSearchParams({ ...this.parameters, ...parameters })}`);
		return seedResult;
	}

	async restartApp() {
		await this.page.reload();
	}

	getButton(name) {
		return this.page.getByRole("button", { name, exact: true });
	}

	/** Taps each named button in turn. */
	async tapButtons(...names) {
		for (const name of names) await this.getButton(name).tap();
	}

	async openTab(name) {
		await this.page.getByRole("tab", { name }).tap();
	}

	/** Opens an item from the Library. */
	async openItem(title) {
		await this.page.getByRole("button", { name: `${title}, ` }).tap();
	}

	/** Returns what a stand-in logged with `recordOutput`. */
	readOutput(channel) {
		return this.page.evaluate((name) => window.previewOutput[name] ?? [], channel);
	}

	async getSpokenTexts() {
		return (await this.readOutput("speech")).map((utterance) => utterance.text);
	}

	queryDatabase(statement) {
		return this.page.evaluate((sql) => window.previewDatabase.all(sql), statement);
	}

	async openLink(url) {
		await this.page.evaluate((link) => window.openPreviewLink(link), url);
	}

	/** Cuts off the API and reports no network. Bundled assets stay reachable, as on a phone. */
	async setAirplaneMode(isEnabled) {
		const apiPattern = `${new URL(this.page.url()).searchParams.get("api")}/**`;
		if (isEnabled) await this.page.route(apiPattern, (route) => route.abort("internetdisconnected"));
		else await this.page.unroute(apiPattern);
		await this.page.evaluate(
			(eventName) => dispatchEvent(new Event(eventName)),
			isEnabled ? "offline" : "online",
		);
	}
}
