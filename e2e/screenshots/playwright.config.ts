import { defineConfig } from "@playwright/test";
import baseConfig from "../../playwright.config";

const DEVICES = {
	phone: { viewport: { width: 390, height: 844 }, safeAreaInsets: { top: 47, bottom: 34 } },
	small: { viewport: { width: 360, height: 640 }, safeAreaInsets: { top: 24, bottom: 0 } },
	tablet: { viewport: { width: 1180, height: 820 }, safeAreaInsets: { top: 24, bottom: 20 } },
};

export default defineConfig({
	...baseConfig,
	testDir: ".",
	testMatch: "*.capture.ts",
	outputDir: "../../test-results/screenshots",
	projects: Object.entries(DEVICES).map(([name, device]) => ({
		name,
		use: { ...device, hasSimulatedKeyboard: true },
	})),
});
