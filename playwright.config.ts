import { defineConfig } from "@playwright/test";
import { findChromiumPath } from "./dev/chromium";

export default defineConfig({
	testDir: "e2e",
	testMatch: "*.spec.ts",
	fullyParallel: true,
	workers: 2,
	forbidOnly: Boolean(process.env.CI),
	timeout: 90_000,
	expect: { timeout: 20_000 },
	reporter: "list",
	use: {
		viewport: { width: 390, height: 844 },
		hasTouch: true,
		isMobile: true,
		locale: "en-GB",
		colorScheme: "dark",
		actionTimeout: 20_000,
		screenshot: "only-on-failure",
		contextOptions: { reducedMotion: "reduce" },
		launchOptions: {
			executablePath: findChromiumPath(),
			args: [
				"--disable-gpu",
				"--disable-quic",
				"--use-fake-device-for-media-stream",
				"--use-fake-ui-for-media-stream",
			],
		},
	},
});
