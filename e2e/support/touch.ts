const DRAG_STEP_COUNT = 10;

async function getCentre(locator) {
	const { x, y, width, height } = await locator.boundingBox();
	return { x: x + width / 2, y: y + height / 2 };
}

/** Puts a finger on the centre of `locator`, runs `whileTouching`, then lifts it. */
export async function holdTouch(locator, whileTouching) {
	const session = await locator.page().context().newCDPSession(locator.page());
	const start = await getCentre(locator);
	await session.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: [start] });
	await whileTouching((offsetX, offsetY) =>
		session.send("Input.dispatchTouchEvent", {
			type: "touchMove",
			touchPoints: [{ x: start.x + offsetX, y: start.y + offsetY }],
		}),
	);
	await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}

export function dragByTouch(locator, deltaX, deltaY) {
	return holdTouch(locator, async (moveFinger) => {
		for (let step = 1; step <= DRAG_STEP_COUNT; step++)
			await moveFinger((deltaX * step) / DRAG_STEP_COUNT, (deltaY * step) / DRAG_STEP_COUNT);
	});
}
