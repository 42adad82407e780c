import { MIN_TARGET_SIZE, SPACING } from "../tokens/layout";

export interface WordFont {
	regularFamily: string;
	boldFamily: string;
	/** A generous estimate of a lowercase letter's width, in ems. */
	characterWidthEm: number;
}

export const WORD_FONT_SIZE = 18;
export const WORD_LINE_HEIGHT = 22;
export const WORD_GRID_GAP = 6;
const MIN_TILE_WIDTH = 130;
const MIN_WORD_FONT_SIZE = 13;
/** The padding before the word and the speaker icon after it. */
const TILE_INSET_WIDTH = SPACING.md + MIN_TARGET_SIZE;

interface WordGridConstraints {
	gridWidth: number;
	maxColumnCount: number;
	font: WordFont;
	/** The system's font scale. */
	fontScale: number;
}

/** Returns the least width at which a WordTile does not break inside a word of `entry`. */
export function estimateWordTileWidth(entry: string, font: WordFont, fontScale: number): number {
	const longestWordLength = Math.max(...entry.split(" ").map((word) => word.length));
	return longestWordLength * font.characterWidthEm * WORD_FONT_SIZE * fontScale + TILE_INSET_WIDTH;
}

/** Returns WORD_FONT_SIZE, or a smaller readable size if a word of `entry` would break in `tileWidth`. */
export function fitWordFontSize(entry: string, font: WordFont, fontScale: number, tileWidth: number): number {
	const textWidth = estimateWordTileWidth(entry, font, fontScale) - TILE_INSET_WIDTH;
	const fittingSize = (WORD_FONT_SIZE * (tileWidth - TILE_INSET_WIDTH)) / textWidth;
	return Math.min(WORD_FONT_SIZE, Math.max(MIN_WORD_FONT_SIZE / fontScale, fittingSize));
}

/** Returns the height of a WordTile with one line of text. */
export function getWordTileHeight(fontScale: number): number {
	return Math.max(MIN_TARGET_SIZE, Math.ceil(WORD_LINE_HEIGHT * fontScale) + SPACING.xs);
}

/** Returns how many WordTile columns fit without breaking inside a word. Phrases wrap at their spaces. */
export function getWordColumnCount(
	entries: readonly string[],
	{ gridWidth, maxColumnCount, font, fontScale }: WordGridConstraints,
): number {
	const tileWidth = Math.max(
		MIN_TILE_WIDTH,
		...entries.map((entry) => estimateWordTileWidth(entry, font, fontScale)),
	);
	const fittingColumnCount = Math.floor((gridWidth + WORD_GRID_GAP) / (tileWidth + WORD_GRID_GAP));
	return Math.max(1, Math.min(maxColumnCount, fittingColumnCount));
}
