import { clampNumber } from "@/shared/math/clampNumber";

/** The worksheet's share of the split: the initial value, and the values that a tap on the divider steps through. */
export const DEFAULT_SPLIT_FRACTION = 0.45;
const SPLIT_PRESETS = [0.3, DEFAULT_SPLIT_FRACTION, 0.65] as const;

// In points.
const MIN_WORKSHEET_WIDTH = 310;
const MIN_WORKSHEET_HEIGHT = 120;
const MIN_PAGE_WIDTH = 260;
const MIN_PAGE_HEIGHT = 190;
const MIN_QUESTION_HEIGHT = 64;

interface SplitOptions {
	width: number;
	height: number;
	isSideBySide: boolean;
	fraction: number;
}

interface SplitLayout {
	/** The width of a worksheet at the side, or the height of one on top. */
	worksheetSize: number;
	hasControls: boolean;
}

/** When height is short, as with the keyboard up, the worksheet gives up its controls but keeps room for the question. */
export function getSplitLayout({ width, height, isSideBySide, fraction }: SplitOptions): SplitLayout {
	if (isSideBySide) {
		const worksheetSize = clampNumber(width * fraction, MIN_WORKSHEET_WIDTH, width - MIN_PAGE_WIDTH);
		return { worksheetSize, hasControls: height >= MIN_WORKSHEET_HEIGHT };
	}
	const requestedHeight = Math.max(MIN_WORKSHEET_HEIGHT, height * fraction);
	const worksheetSize = clampNumber(requestedHeight, MIN_QUESTION_HEIGHT, height - MIN_PAGE_HEIGHT);
	return { worksheetSize, hasControls: worksheetSize >= MIN_WORKSHEET_HEIGHT };
}

export function getNextSplitPreset(fraction: number): number {
	return SPLIT_PRESETS.find((preset) => preset > fraction) ?? SPLIT_PRESETS[0];
}
