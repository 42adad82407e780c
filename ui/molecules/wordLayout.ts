import { MIN_TARGET_SIZE, SPACING } from "../tokens/layout";

export interface WordFont {
	regularFamily: string;
	boldFamily: string;
	/** A generous estimate of a lowercase letter's width, in ems. */
	characterWidthEm: number;
}

export const WORD_FONT_SIZE = 18;
export const WORD_GRID_GAP = 6;
const MIN_TILE_WIDTH = 130;

interface WordGridConstraints {
	gridWidth: number;
	maxColumnCount: number;
	font: WordFont;
	/** The system's font scale. */
	fontScale: number;
}

/** Returns how many WordTile columns fit without breaking inside a word. Phrases wrap at their spaces. */
export function getWordColumnCount(
	entries: readonly string[],
	{ gridWidth, maxColumnCount, font, fontScale }: WordGridConstraints,
): number {
	const longestWordLength = Math.max(
		0,
		...entries.flatMap((entry) => entry.split(" ")).map((word) => word.length),
	);
	const textWidth = longestWordLength * font.characterWidthEm * WORD_FONT_SIZE * fontScale;
	const tileWidth = Math.max(MIN_TILE_WIDTH, textWidth + SPACING.md + MIN_TARGET_SIZE);
	const fittingColumnCount = Math.floor((gridWidth + WORD_GRID_GAP) / (tileWidth + WORD_GRID_GAP));
	return Math.max(1, Math.min(maxColumnCount, fittingColumnCount));
}
