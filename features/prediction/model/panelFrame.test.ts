import fc from "fast-check";
import { clampFrame, getDefaultFrame, getFrameToSave, getPanelLayout, resizeFrame } from "./panelFrame";

function createArea(width, height, lineHeight = 31) {
	return { width, height, lineHeight, tileHeight: 44 };
}

const TABLET_AREA = createArea(1156, 660);
const FRAME = { x: 100, y: 300, w: 400, h: 174 };

describe("getPanelLayout", () => {
	it.each([
		[390, 390, "full"],
		[360, 240, "row"],
		[820, 70, "beside"],
	])("in %d by %d points is %s", (width, height, expectedLayout) => {
		expect(getPanelLayout(createArea(width, height))).toBe(expectedLayout);
	});
});

describe("clampFrame", () => {
	const coordinate = fc.integer({ min: -2000, max: 2000 });
	const arbitraryFrame = fc.record({ x: coordinate, y: coordinate, w: coordinate, h: coordinate });
	const arbitraryArea = fc
		.tuple(
			fc.integer({ min: 320, max: 1400 }),
			fc.integer({ min: 180, max: 1200 }),
			fc.integer({ min: 17, max: 120 }),
		)
		.map((values) => createArea(...values));

	function assertForAllFrames(predicate) {
		fc.assert(
			fc.property(arbitraryFrame, arbitraryArea, (frame, area) => predicate(clampFrame(frame, area), area)),
			{ seed: 1 },
		);
	}

	it("keeps the panel inside the area", () => {
		assertForAllFrames(
			({ x, y, w, h }, area) => x >= 0 && y >= 0 && x + w <= area.width && y + h <= area.height,
		);
	});

	it("keeps the width from 200 to 600 points", () => {
		assertForAllFrames(({ w }) => w >= 200 && w <= 600);
	});

	it("leaves a whole line above or below the panel", () => {
		assertForAllFrames(({ y, h }, area) => Math.max(y, area.height - y - h) >= area.lineHeight);
	});
});

describe("resizeFrame", () => {
	it("keeps the bottom left corner still", () => {
		expect(resizeFrame(FRAME, 50, -40, TABLET_AREA)).toEqual({ x: 100, y: 260, w: 450, h: 214 });
	});
});

describe("getFrameToSave", () => {
	it("saves a floating frame as it is", () => {
		expect(getFrameToSave(FRAME, getDefaultFrame(TABLET_AREA), TABLET_AREA)).toEqual(FRAME);
	});

	it("keeps a panel on the bottom edge when the keyboard closes", () => {
		const keyboardArea = createArea(1156, 400);
		const savedFrame = getFrameToSave(clampFrame(FRAME, keyboardArea), FRAME, keyboardArea);
		expect(clampFrame(savedFrame, TABLET_AREA).y).toBe(
			clampFrame(getDefaultFrame(TABLET_AREA), TABLET_AREA).y,
		);
	});

	it("keeps the writer's size when a row is moved", () => {
		const shortArea = createArea(360, 240);
		expect(getFrameToSave(clampFrame(FRAME, shortArea), FRAME, shortArea)).toMatchObject({ w: 400, h: 174 });
	});
});
