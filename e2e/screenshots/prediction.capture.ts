import { EditorDriver } from "../support/EditorDriver";
import { expect, test } from "../support/fixtures";
import { dragByTouch } from "../support/touch";
import { captureScreen } from "./captureScreen";

const ESSAY =
	"Deep under the ground it is so hot that rock melts. This melted rock is called magma. It rises through the crust and the ";

test.use({ hasSimulatedKeyboard: true });

async function startEssay(app, settings) {
	await app.launchApp({ settings });
	const editor = new EditorDriver(app);
	await editor.createDocument();
	await app.page.keyboard.insertText(ESSAY);
	return editor;
}

function getSuggestions(page) {
	return page.getByRole("group", { name: "Suggestions" });
}

test("predictor", async ({ app, page }) => {
	const editor = await startEssay(app);
	await expect(getSuggestions(page)).toBeVisible();
	await editor.typeText("pre");
	await captureScreen(page, "predictor");

	await editor.typeText("ssure of nolij");
	await expect(app.getButton("knowledge")).toBeVisible();
	await captureScreen(page, "predictor-sounds-like");

	await dragByTouch(app.getButton("Move predictor"), 0, -250);
	await captureScreen(page, "predictor-moved");

	await app.tapButtons("Move predictor");
	await expect(app.getButton("Down")).toBeVisible();
	await captureScreen(page, "predictor-move-buttons");

	await editor.typeText(" and env");
	const { width, height } = page.viewportSize();
	const session = await page.context().newCDPSession(page);
	await session.send("Emulation.setSafeAreaInsetsOverride", { insets: { top: 0, bottom: 0 } });
	await page.setViewportSize({ width: height, height: width });
	await captureScreen(page, "predictor-rotated");
});

test("predictor loading and failed", async ({ app, page }) => {
	const pendingRoutes = [];
	await page.route(/ngrams.*\.bin/, (route) => pendingRoutes.push(route));
	await startEssay(app);
	await expect.poll(() => pendingRoutes.length).toBe(1);
	await captureScreen(page, "predictor-loading");

	await pendingRoutes[0].abort();
	await expect(app.getButton("Retry")).toBeVisible();
	await captureScreen(page, "predictor-failed");
});

test.describe("without the keyboard", () => {
	test.use({ hasSimulatedKeyboard: false });

	test("predictor with long words", async ({ app, page }) => {
		const editor = await startEssay(app, { font: "openDyslexic", readingLevel: 5 });
		await expect(getSuggestions(page)).toBeVisible();
		await editor.typeText("inter");
		await captureScreen(page, "predictor-long-words");

		await dragByTouch(app.getButton("Resize predictor"), -250, -160);
		await captureScreen(page, "predictor-narrow");

		await app.tapButtons("Resize predictor");
		await expect(app.getButton("Wider")).toBeVisible();
		await captureScreen(page, "predictor-resize-buttons");
	});
});
