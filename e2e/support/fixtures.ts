import { test as baseTest, expect } from "@playwright/test";
import { startLocalServer } from "@/dev/localServer";
import { startPdfRenderer } from "@/dev/pdfRenderer";
import { startPreviewBuildServer } from "@/dev/previewBuildServer";
import { PreviewApp } from "./PreviewApp";

/** A worker-scoped fixture whose value is a running server. */
export function createServerFixture(startServer) {
	return [
		// biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's dependencies from this pattern.
		async ({}, use) => {
			const server = await startServer();
			await use(server);
			await server.close();
		},
		{ scope: "worker" },
	];
}

export const test = baseTest.extend({
	previewServer: createServerFixture(startPreviewBuildServer),
	pdfRenderer: createServerFixture(startPdfRenderer),
	unreachableApi: createServerFixture(() => startLocalServer((request) => request.socket.destroy())),
	/** A spec that needs the API overrides this with the address of a server that it starts. */
	apiUrl: ({ unreachableApi }, use) => use(unreachableApi.url),
	hasSimulatedKeyboard: [false, { option: true }],
	safeAreaInsets: [null, { option: true }],
	/** Fails the test on any uncaught error in the page. */
	app: async ({ page, previewServer, pdfRenderer, apiUrl, hasSimulatedKeyboard, safeAreaInsets }, use) => {
		const uncaughtErrors = [];
		page.on("pageerror", (error) => uncaughtErrors.push(error.stack));
		if (safeAreaInsets) {
			const session = await page.context().newCDPSession(page);
			await session.send("Emulation.setSafeAreaInsetsOverride", { insets: safeAreaInsets });
		}
		await use(
			new PreviewApp(page, previewServer.url, {
				api: apiUrl,
				pdfRenderer: pdfRenderer.url,
				keyboard: hasSimulatedKeyboard ? "1" : "0",
			}),
		);
		expect(uncaughtErrors).toEqual([]);
	},
});

export { expect };
