import type { Page } from "@playwright/test";
import type { Settings } from "@/shared/settings/settings";
import { createSettingsStore } from "@/shared/settings/settingsStore";
import { createFakeStorage, type FakeStorage, PROFILE_ID } from "@/test/createFakeStorage";

interface LaunchOptions<SeedResult> {
	seed?(storage: FakeStorage): SeedResult | Promise<SeedResult>;
	settings?: Partial<Settings>;
	parameters?: Record<string, string>;
}

/** Copies seeded storage into the browser stores that the preview's stand-ins read. */
async function installStorage(
	page: Page,
	previewUrl: string,
	{ connection, fileStore, keyValueStore }: FakeStorage,
) {
	const files = [...fileStore.files, ["penlight.db", connection.export()] as const].map(([path, bytes]) => ({
		path,
		base64: Buffer.from(bytes).toString("base64"),
	}));
	// Any same-origin document gives access to the stores without starting the app.
	await page.goto(`${previewUrl}/metadata.json`);
	await page.evaluate(
		async ({ files, values }) => {
			for (const [key, value] of values) localStorage.setItem(key, value);
			const request = indexedDB.open("penlight");
			request.onupgradeneeded = () => request.result.createObjectStore("files");
			await new Promise((resolve) => request.addEventListener("success", resolve));
			const transaction = request.result.transaction("files", "readwrite");
			for (const { path, base64 } of files) {
				const binaryText = atob(base64);
				const bytes = new Uint8Array(binaryText.length).map((_, index) => binaryText.charCodeAt(index));
				transaction.objectStore("files").put(bytes, path);
			}
			await new Promise((resolve) => transaction.addEventListener("complete", resolve));
		},
		{ files, values: [...keyValueStore.values] },
	);
}

/** Drives the preview in one page. */
export class PreviewApp {
	constructor(
		readonly page: Page,
		readonly previewUrl: string,
		readonly parameters: Record<string, string>,
	) {}

	/** Starts a fresh install. `seed` receives storage for the functions in test/seedRecords, and its result is returned. */
	async launchApp<SeedResult>({ seed, settings, parameters }: LaunchOptions<SeedResult> = {}) {
		let seedResult: SeedResult | undefined;
		if (seed || settings) {
			const storage = await createFakeStorage();
			createSettingsStore({ ...storage, regionCode: "GB" }, PROFILE_ID).setState({ ...settings });
			seedResult = await seed?.(storage);
			await installStorage(this.page, this.previewUrl, storage);
		}
		await this.page.goto(`${this.previewUrl}/?${new URLSearchParams({ ...this.parameters, ...parameters })}`);
		return seedResult as SeedResult;
	}

	async restartApp() {
		await this.page.reload();
	}

	getButton(name: string) {
		return this.page.getByRole("button", { name, exact: true });
	}

	/** Taps each named button in turn. */
	async tapButtons(...names: string[]) {
		for (const name of names) await this.getButton(name).tap();
	}

	async openTab(name: string) {
		await this.page.getByRole("tab", { name }).tap();
	}

	/** Opens an item from the Library. */
	async openItem(title: string) {
		await this.page.getByRole("button", { name: `${title}, ` }).tap();
	}

	/** Returns what a stand-in logged with `recordOutput`. */
	readOutput<Entry>(channel: string) {
		return this.page.evaluate((name) => (window.previewOutput[name] ?? []) as Entry[], channel);
	}

	async getSpokenTexts() {
		return (await this.readOutput<{ text: string }>("speech")).map((utterance) => utterance.text);
	}

	queryDatabase<Row>(statement: string) {
		return this.page.evaluate((sql) => window.previewDatabase.all<Row>(sql), statement);
	}

	async openLink(url: string) {
		await this.page.evaluate((link) => window.openPreviewLink(link), url);
	}

	/** Cuts off the API and reports no network. Bundled assets stay reachable, as on a phone. */
	async setAirplaneMode(isEnabled: boolean) {
		const apiPattern = `${new URL(this.page.url()).searchParams.get("api")}/**`;
		if (isEnabled) await this.page.route(apiPattern, (route) => route.abort("internetdisconnected"));
		else await this.page.unroute(apiPattern);
		await this.page.evaluate(
			(eventName) => dispatchEvent(new Event(eventName)),
			isEnabled ? "offline" : "online",
		);
	}
}
