import { test } from "../support/fixtures";

function waitForPaint(page) {
	return page.evaluate(async () => {
		await document.fonts.ready;
		for (let frameIndex = 0; frameIndex < 6; frameIndex++) await new Promise(requestAnimationFrame);
	});
}

/** Saves the current state in both themes, as screenshots/DEVICE-THEME/NAME.png. */
export async function captureScreen(page, name) {
	for (const colorScheme of ["light", "dark"]) {
		await page.emulateMedia({ colorScheme });
		await waitForPaint(page);
		await page.screenshot({
			path: `screenshots/${test.info().project.name}-${colorScheme}/${name}.png`,
			caret: "initial",
		});
	}
}
