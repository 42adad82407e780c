const DRAG_STEP_COUNT = 10;
const FLICK_STEP_SECONDS = 0.008;

async function getCentre(locator) {
	const { x, y, width, height } = await locator.boundingBox();
	return { x: x + width / 2, y: y + height / 2 };
}

/**
 * Puts a finger on the centre of `locator`, runs `whileTouching`, then lifts it. `getTimestamp` gives each event's
 * time in seconds, which is otherwise the time of its dispatch.
 */
export async function holdTouch(locator, whileTouching, getTimestamp = () => undefined) {
	const session = await locator.page().context().newCDPSession(locator.page());
	const start = await getCentre(locator);
	const dispatchTouch = (type, touchPoints) =>
		session.send("Input.dispatchTouchEvent", { type, touchPoints, timestamp: getTimestamp() });
	await dispatchTouch("touchStart", [start]);
	await whileTouching((offsetX, offsetY) =>
		dispatchTouch("touchMove", [{ x: start.x + offsetX, y: start.y + offsetY }]),
	);
	await dispatchTouch("touchEnd", []);
}

async function moveInSteps(moveFinger, deltaX, deltaY) {
	for (let step = 1; step <= DRAG_STEP_COUNT; step++)
		await moveFinger((deltaX * step) / DRAG_STEP_COUNT, (deltaY * step) / DRAG_STEP_COUNT);
}

export function dragByTouch(locator, deltaX, deltaY) {
	return holdTouch(locator, (moveFinger) => moveInSteps(moveFinger, deltaX, deltaY));
}

/** Drags at fling velocity, whatever the machine's speed. */
export function flickByTouch(locator, deltaX, deltaY) {
	const startSeconds = Date.now() / 1000;
	let eventCount = 0;
	return holdTouch(
		locator,
		(moveFinger) => moveInSteps(moveFinger, deltaX, deltaY),
		() => startSeconds + FLICK_STEP_SECONDS * eventCount++,
	);
}
