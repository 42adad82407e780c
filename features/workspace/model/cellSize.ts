import type { Cell } from "@/db/schema/workspaces";
import { clampNumber } from "@/shared/math/clampNumber";
import { countWrappedLines } from "@/shared/text/countWrappedLines";
import { CELL_METRICS } from "@/shared/workspace/cellAppearance";
import type { Size } from "@/shared/workspace/model/geometry";

type SizedContent = Pick<Cell, "kind" | "text" | "imageAspectRatio">;

const TOTAL_PADDING = 2 * CELL_METRICS.padding;
export const MIN_CELL_SIZE: Size = { w: 88, h: CELL_METRICS.lineHeight + TOTAL_PADDING };
export const MAX_CELL_SIDE = 900;

const MAX_NATURAL_WIDTH = 184;
const MAX_LONG_TEXT_WIDTH = 280;
const LONG_TEXT_LENGTH = 70;
const DEFAULT_WIDTHS = { text: 132, voice: 124, picture: 148 };
const MIN_MEDIA_HEIGHTS = { text: 0, voice: 26, picture: 40 };

/** Generous glyph widths in ems, so that an estimate errs towards a larger cell. */
function getCharacterWidthEm(character: string): number {
	if (" iIjlftr.,'’!:;()".includes(character)) return 0.36;
	if ("mwMW@%".includes(character)) return 0.88;
	if (/[A-Z\d]/.test(character)) return 0.7;
	return character < "\u2100" ? 0.57 : 1.25;
}

function estimateTextWidth(text: string): number {
	return (
		CELL_METRICS.fontSize * [...text].reduce((sum, character) => sum + getCharacterWidthEm(character), 0)
	);
}

/** Returns the width of a cell that shows each of `lines` without wrapping it. */
function getUnwrappedWidth(lines: string[]): number {
	return Math.floor(Math.max(...lines.map(estimateTextWidth))) + 1 + TOTAL_PADDING;
}

/** Enlarges `size` until it shows all of the content without breaking a word. */
export function ensureContentFits({ kind, text }: SizedContent, size: Size): Size {
	const wordWidth = Math.min(MAX_LONG_TEXT_WIDTH, getUnwrappedWidth((text ?? "").split(/\s/)));
	const w = Math.max(size.w, wordWidth, kind === "voice" ? DEFAULT_WIDTHS.voice : MIN_CELL_SIZE.w);
	const paragraphs = text ? text.split("\n") : [];
	const metrics = {
		lineWidth: w - TOTAL_PADDING,
		spaceWidth: estimateTextWidth(" "),
		measureWord: estimateTextWidth,
	};
	const lineCount = paragraphs.reduce((sum, paragraph) => sum + countWrappedLines(paragraph, metrics), 0);
	const contentHeight = MIN_MEDIA_HEIGHTS[kind] + lineCount * CELL_METRICS.lineHeight + TOTAL_PADDING;
	return { w, h: Math.max(size.h, contentHeight, MIN_CELL_SIZE.h) };
}

/** Returns the size of a cell that the writer has not resized. */
export function getNaturalSize(content: SizedContent): Size {
	const text = content.text ?? "";
	const maxWidth = text.length > LONG_TEXT_LENGTH ? MAX_LONG_TEXT_WIDTH : MAX_NATURAL_WIDTH;
	const minWidth = content.kind === "text" && text !== "" ? MIN_CELL_SIZE.w : DEFAULT_WIDTHS[content.kind];
	const width = clampNumber(getUnwrappedWidth(text.split("\n")), minWidth, maxWidth);
	const size = ensureContentFits(content, { w: width, h: 0 });
	if (content.kind !== "picture") return size;
	const imageHeight =
		(DEFAULT_WIDTHS.picture - TOTAL_PADDING) / clampNumber(content.imageAspectRatio ?? 1, 0.6, 2);
	return { w: size.w, h: size.h - MIN_MEDIA_HEIGHTS.picture + Math.round(imageHeight) };
}
