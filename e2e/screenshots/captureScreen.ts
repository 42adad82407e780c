import { expect, test } from "../support/fixtures";

function waitForPaint(page) {
	return page.evaluate(async () => {
		await document.fonts.ready;
		for (let frameIndex = 0; frameIndex < 6; frameIndex++) await new Promise(requestAnimationFrame);
	});
}

function countClosingSheets(page) {
	return page
		.locator('[role="dialog"][aria-hidden="true"]')
		.evaluateAll(
			(sheets) => sheets.filter((sheet) => getComputedStyle(sheet).pointerEvents === "none").length,
		);
}

/** Saves the current state in both themes, as screenshots/DEVICE-THEME/NAME.png. */
export async function captureScreen(page, name) {
	await expect.poll(() => countClosingSheets(page), { intervals: [50] }).toBe(0);
	for (const colorScheme of ["light", "dark"]) {
		await page.emulateMedia({ colorScheme });
		await waitForPaint(page);
		await page.screenshot({
			path: `screenshots/${test.info().project.name}-${colorScheme}/${name}.png`,
			caret: "initial",
		});
	}
}
