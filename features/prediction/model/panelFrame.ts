import type { Rectangle } from "@/shared/editor/messages";
import { WORD_GRID_GAP } from "@/ui/molecules/wordLayout";
import { MIN_TARGET_SIZE } from "@/ui/tokens/layout";
import type { Viewport } from "./tileLayout";

export const PANEL_PADDING = 6;
export const HEADER_HEIGHT = 24;
/** The header's touch targets reach this far above the panel, which makes them 44 points tall. */
export const HANDLE_OVERHANG = 20;
export const AREA_MARGIN = 10;

const MIN_WIDTH = 200;
const MAX_WIDTH = 600;
const DEFAULT_WIDTH = 410;
const DEFAULT_ROW_COUNT = 3;
const MAX_ROW_COUNT = 6;
/** Five lines at the default size, with the page's padding. */
const MIN_TEXT_HEIGHT = 180;
/** A saved y below every area, so that a panel left on the bottom edge follows that edge as the keyboard moves it. */
const DOCKED_Y = 10_000;

/** The part of the screen that the panel floats over. */
export interface PanelArea {
	width: number;
	height: number;
	/** The height of a line of the writer's text. */
	lineHeight: number;
	tileHeight: number;
}

/**
 * - full: a header with both handles, above the words
 * - row: one scrolling row, because more would leave too little text
 * - beside: that row next to the text, because it would leave no whole line above it
 */
export type PanelLayout = "full" | "row" | "beside";

/** Returns `max` when it is below `min`, because the panel must fit an area of any size. */
function clampToFit(value: number, min: number, max: number): number {
	"worklet";
	return Math.min(Math.max(value, min), max);
}

function getFullHeight(rowCount: number, area: PanelArea): number {
	"worklet";
	return HEADER_HEIGHT + rowCount * (area.tileHeight + WORD_GRID_GAP) - WORD_GRID_GAP + PANEL_PADDING;
}

function getRowHeight(area: PanelArea): number {
	"worklet";
	return area.tileHeight + 2 * PANEL_PADDING;
}

/** Reserves two lines, so that one fits above or below the panel wherever it is. */
function getAvailableHeight(area: PanelArea): number {
	"worklet";
	return area.height - AREA_MARGIN - Math.max(MIN_TEXT_HEIGHT, 2 * area.lineHeight);
}

export function getPanelLayout(area: PanelArea): PanelLayout {
	"worklet";
	if (getAvailableHeight(area) >= getFullHeight(DEFAULT_ROW_COUNT, area)) return "full";
	const hasLineAboveRow = area.height - getRowHeight(area) >= area.lineHeight;
	return hasLineAboveRow || area.width < MAX_WIDTH ? "row" : "beside";
}

function clampHeight(height: number, area: PanelArea): number {
	"worklet";
	const maxHeight = Math.min(getFullHeight(MAX_ROW_COUNT, area), getAvailableHeight(area));
	return clampToFit(height, getFullHeight(1, area), maxHeight);
}

/** Returns the nearest frame that is inside `area` and leaves room for the caret's line. */
export function clampFrame(frame: Rectangle, area: PanelArea): Rectangle {
	"worklet";
	const layout = getPanelLayout(area);
	const maxWidth = layout === "beside" ? area.width / 2 : area.width - 2 * AREA_MARGIN;
	const w = clampToFit(layout === "full" ? frame.w : MAX_WIDTH, MIN_WIDTH, Math.min(MAX_WIDTH, maxWidth));
	const x = clampToFit(layout === "beside" ? area.width : frame.x, AREA_MARGIN, area.width - AREA_MARGIN - w);
	if (layout === "full") {
		const h = clampHeight(frame.h, area);
		return { x, y: clampToFit(frame.y, HANDLE_OVERHANG, area.height - AREA_MARGIN - h), w, h };
	}
	// A row keeps to the top or bottom edge, so that the little space left for text is in one piece.
	const h = getRowHeight(area);
	const freeHeight = area.height - h;
	const margin = clampToFit(freeHeight - area.lineHeight, 0, PANEL_PADDING);
	return { x, y: frame.y < freeHeight / 2 ? margin : freeHeight - margin, w, h };
}

/** Returns the size that a displayed frame leaves for words, inside its padding and handles. */
export function getViewport({ w, h }: Rectangle, area: PanelArea): Viewport {
	return getPanelLayout(area) === "full"
		? { width: w - 2 * PANEL_PADDING, height: h - HEADER_HEIGHT - PANEL_PADDING }
		: { width: w - MIN_TARGET_SIZE - PANEL_PADDING, height: area.tileHeight };
}

export function getDefaultFrame(area: PanelArea): Rectangle {
	return { x: area.width, y: DOCKED_Y, w: DEFAULT_WIDTH, h: getFullHeight(DEFAULT_ROW_COUNT, area) };
}

export function moveFrame(frame: Rectangle, deltaX: number, deltaY: number, area: PanelArea): Rectangle {
	"worklet";
	return clampFrame({ ...frame, x: frame.x + deltaX, y: frame.y + deltaY }, area);
}

/** Moves the top right corner. The bottom edge stays where it is. */
export function resizeFrame(frame: Rectangle, deltaX: number, deltaY: number, area: PanelArea): Rectangle {
	"worklet";
	const h = clampHeight(frame.h - deltaY, area);
	return clampFrame({ x: frame.x, y: frame.y + frame.h - h, w: frame.w + deltaX, h }, area);
}

/** Returns the value to save for a displayed frame. A row's size is not the writer's choice, so it is not saved. */
export function getFrameToSave(displayedFrame: Rectangle, savedFrame: Rectangle, area: PanelArea): Rectangle {
	const { w, h } = getPanelLayout(area) === "full" ? displayedFrame : savedFrame;
	const isDocked = Math.round(area.height - displayedFrame.y - displayedFrame.h) <= AREA_MARGIN;
	return { x: displayedFrame.x, y: isDocked ? DOCKED_Y : displayedFrame.y, w, h };
}
