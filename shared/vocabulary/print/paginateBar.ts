import type { PageLayout } from "@/platform/Printer";
import { type BarContent, splitIntoChunks, type TabContent } from "../barContent";
import { estimateLineCount, estimateTextWidth } from "./textMetrics";

/** Dimensions that pagination and the style sheet share, in points unless they end in Em. */
export const PRINT_METRICS = {
	lineHeightEm: 1.2,
	nameFieldWidth: 170,
	footerHeight: 22,
	blockGap: 10,
	borderWidth: 1.5,
	headingPadding: 3.5,
	headingIndent: 14,
	cellPaddingEm: 0.25,
	minRowHeightEm: 1.8,
	maxRowHeightEm: 4.2,
} as const;

const FONT_SIZES = { compact: 12, standard: 14, large: 20 } as const;
// WebKit prints a CSS pixel as 0.8 pt and Chromium as 0.75 pt, so a page holds less on iOS.
const WEBKIT_PRINT_SCALE = 0.8 / 0.75;
const MIN_LINE_WIDTH_EM = 8;
const MIN_ROWS_UNDER_HEADING = 2;
const MAX_SHORT_TITLE_LENGTH = 20;
const BOLD_WIDTH_RATIO = 1.1;

export interface PrintStyle {
	page: PageLayout;
	/** The size of the words, in points. */
	fontSize: number;
	characterWidthEm: number;
}

interface PrintRow {
	words: string[];
	height: number;
}

/** A tab's heading with those of its rows that share a page. */
export interface PrintBlock {
	tab: TabContent;
	isContinuation: boolean;
	columnCount: number;
	/** The height of the gap above the block, its heading and its border. */
	frameHeight: number;
	rows: PrintRow[];
}

/** The area inside the margins that fits in every print engine. */
export function getContentSize({ width, height, margin }: PageLayout): { width: number; height: number } {
	return {
		width: Math.floor((width - 2 * margin) / WEBKIT_PRINT_SCALE),
		height: Math.floor((height - 2 * margin) / WEBKIT_PRINT_SCALE) - 1,
	};
}

export function getTitleFontSize(title: string): number {
	return title.length > MAX_SHORT_TITLE_LENGTH ? 18 : 24;
}

function measureBoldText(text: string, width: number, fontSize: number, style: PrintStyle): number {
	const lineCount = estimateLineCount(text, width / fontSize, style.characterWidthEm * BOLD_WIDTH_RATIO);
	return lineCount * fontSize * PRINT_METRICS.lineHeightEm;
}

function getCellLineWidthEm(columnCount: number, { page, fontSize }: PrintStyle): number {
	return getContentSize(page).width / fontSize / columnCount - 2 * PRINT_METRICS.cellPaddingEm;
}

function createBlock(tab: TabContent, columnCount: number, style: PrintStyle): PrintBlock {
	const { lineHeightEm, cellPaddingEm, minRowHeightEm, blockGap, borderWidth, headingPadding } =
		PRINT_METRICS;
	const lineWidthEm = getCellLineWidthEm(columnCount, style);
	const rows = splitIntoChunks(tab.words, columnCount).map((words) => {
		const lineCounts = words.map((word) => estimateLineCount(word, lineWidthEm, style.characterWidthEm));
		const heightEm = Math.max(minRowHeightEm, Math.max(...lineCounts) * lineHeightEm + 2 * cellPaddingEm);
		return { words, height: Math.ceil(heightEm * style.fontSize) };
	});
	// The rest of the heading's line is for the "continued" label.
	const nameWidth = getContentSize(style.page).width * 0.75;
	const headingHeight = measureBoldText(tab.name, nameWidth, style.fontSize, style) + 2 * headingPadding;
	const frameHeight = blockGap + headingHeight + 3 * borderWidth;
	return { tab, isContinuation: false, columnCount, frameHeight, rows };
}

function measureBlocks(blocks: readonly PrintBlock[]): number {
	const heights = blocks.flatMap((block) => [block.frameHeight, ...block.rows.map((row) => row.height)]);
	return heights.reduce((sum, height) => sum + height, 0);
}

/** Tries each column count in which no word breaks, and returns the shortest block. A tie goes to more columns. */
function createShortestBlock(tab: TabContent, style: PrintStyle): PrintBlock {
	const words = tab.words.flatMap((entry) => entry.split(" "));
	const minLineWidthEm = Math.max(
		MIN_LINE_WIDTH_EM,
		...words.map((word) => estimateTextWidth(word, style.characterWidthEm)),
	);
	let shortestBlock = createBlock(tab, 1, style);
	for (let columnCount = 2; getCellLineWidthEm(columnCount, style) >= minLineWidthEm; columnCount++) {
		const block = createBlock(tab, columnCount, style);
		if (measureBlocks([block]) <= measureBlocks([shortestBlock])) shortestBlock = block;
	}
	return shortestBlock;
}

function countFittingRows(block: PrintBlock, availableHeight: number): number {
	let usedHeight = block.frameHeight;
	for (const [rowIndex, row] of block.rows.entries()) {
		usedHeight += row.height;
		if (usedHeight > availableHeight) return rowIndex;
	}
	return block.rows.length;
}

/** A block is split only when it is taller than a page. Each part then repeats the heading. */
function distributeBlocks(blocks: readonly PrintBlock[], bodyHeight: number): PrintBlock[][] {
	const pages: PrintBlock[][] = [];
	let currentPage: PrintBlock[] = [];
	const queue = [...blocks];
	for (let block = queue.shift(); block; block = queue.shift()) {
		const fitsOnOnePage = measureBlocks([block]) <= bodyHeight;
		const requiredRowCount = fitsOnOnePage ? block.rows.length : MIN_ROWS_UNDER_HEADING;
		if (
			countFittingRows(block, bodyHeight - measureBlocks(currentPage)) < requiredRowCount &&
			currentPage.length > 0
		) {
			pages.push(currentPage);
			currentPage = [];
		}
		const rowCount = Math.max(1, countFittingRows(block, bodyHeight - measureBlocks(currentPage)));
		currentPage.push({ ...block, rows: block.rows.slice(0, rowCount) });
		if (rowCount < block.rows.length)
			queue.unshift({ ...block, isContinuation: true, rows: block.rows.slice(rowCount) });
	}
	return currentPage.length > 0 ? [...pages, currentPage] : pages;
}

/** Shares spare height between the rows. The fullest page sets the amount, so that all pages match. */
function expandRows(pages: PrintBlock[][], bodyHeight: number, fontSize: number): PrintBlock[][] {
	const spareHeights = pages.map(
		(blocks) => (bodyHeight - measureBlocks(blocks)) / blocks.flatMap((block) => block.rows).length,
	);
	const maxExtraHeight = (PRINT_METRICS.maxRowHeightEm - PRINT_METRICS.minRowHeightEm) * fontSize;
	const extraHeight = Math.floor(Math.min(maxExtraHeight, ...spareHeights));
	return pages.map((blocks) =>
		blocks.map((block) => ({
			...block,
			rows: block.rows.map((row) => ({ ...row, height: row.height + extraHeight })),
		})),
	);
}

/** Returns the blocks of each page. Pages are computed here because WebKit ignores `break-after: avoid` and does not repeat table headers. */
export function paginateBar({ title, tabs }: BarContent, style: PrintStyle): PrintBlock[][] {
	const { nameFieldWidth, footerHeight } = PRINT_METRICS;
	const { width, height } = getContentSize(style.page);
	const bodyHeight =
		height - footerHeight - measureBoldText(title, width - nameFieldWidth, getTitleFontSize(title), style);
	const blocks = tabs.filter((tab) => tab.words.length > 0).map((tab) => createShortestBlock(tab, style));
	return expandRows(distributeBlocks(blocks, bodyHeight), bodyHeight, style.fontSize);
}

/** Returns the size of the words. Standard print is smaller when the bar would otherwise need a second page. */
export function selectFontSize(
	bar: BarContent,
	style: Omit<PrintStyle, "fontSize">,
	isLargePrint: boolean,
): number {
	if (isLargePrint) return FONT_SIZES.large;
	const pageCount = paginateBar(bar, { ...style, fontSize: FONT_SIZES.standard }).length;
	return pageCount > 1 ? FONT_SIZES.compact : FONT_SIZES.standard;
}
