import type { IParagraphStyleOptions, IStylesOptions } from "docx";
import { OUTPUT_STYLE } from "../../printing/OutputDocument";

export const TWIPS_PER_POINT = 20;
/** Word has nine list levels. */
export const MAX_LIST_LEVEL = 8;
export const LIST_ITEM_STYLE_ID = "ListParagraph";
export const HEADER_STYLE_ID = "Header";
export const FOOTER_STYLE_ID = "Footer";

const HALF_POINTS_PER_POINT = 2;
const SINGLE_LINE_SPACING = 240;
const DEFAULT_LINE_MULTIPLE = 1.15;

export function getListIndent(level: number): number {
	return (level + 1) * OUTPUT_STYLE.listIndent * TWIPS_PER_POINT;
}

/** The style of a list item's later paragraphs. */
export function getContinuationStyleId(level: number): string {
	return `ListContinue${level + 1}`;
}

function createContinuationStyle(level: number): IParagraphStyleOptions {
	return {
		id: getContinuationStyleId(level),
		name: level === 0 ? "List Continue" : `List Continue ${level + 1}`,
		basedOn: "Normal",
		paragraph: { indent: { left: getListIndent(level) } },
	};
}

function createHeadingStyle(outlineLevel: 0 | 1 | 2): Omit<IParagraphStyleOptions, "id"> {
	return {
		run: { size: OUTPUT_STYLE.headingSizes[outlineLevel] * HALF_POINTS_PER_POINT, bold: true },
		paragraph: {
			outlineLevel,
			keepNext: true,
			spacing: { before: OUTPUT_STYLE.headingGap * TWIPS_PER_POINT },
		},
	};
}

function createMarginStyle(id: string): IParagraphStyleOptions {
	return {
		id,
		name: id.toLowerCase(),
		basedOn: "Normal",
		run: { size: OUTPUT_STYLE.marginFontSize * HALF_POINTS_PER_POINT },
		paragraph: { alignment: "center", spacing: { after: 0, line: SINGLE_LINE_SPACING } },
	};
}

export function createWordStyles(isDoubleSpaced: boolean): IStylesOptions {
	const line = Math.round(SINGLE_LINE_SPACING * (isDoubleSpaced ? 2 : DEFAULT_LINE_MULTIPLE));
	return {
		default: {
			document: {
				run: { font: OUTPUT_STYLE.fontFamily, size: OUTPUT_STYLE.fontSize * HALF_POINTS_PER_POINT },
				paragraph: {
					spacing: { after: OUTPUT_STYLE.paragraphGap * TWIPS_PER_POINT, line, lineRule: "auto" },
				},
			},
			heading1: createHeadingStyle(0),
			heading2: createHeadingStyle(1),
			heading3: createHeadingStyle(2),
		},
		paragraphStyles: [
			{ id: "Normal", name: "Normal", quickFormat: true },
			createMarginStyle(HEADER_STYLE_ID),
			createMarginStyle(FOOTER_STYLE_ID),
			...Array.from({ length: MAX_LIST_LEVEL + 1 }, (_, level) => createContinuationStyle(level)),
		],
	};
}
