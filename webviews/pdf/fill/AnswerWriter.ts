import {
	beginText,
	degrees,
	endText,
	fillAndStroke,
	PageSizes,
	type PDFDocument,
	type PDFFont,
	type PDFOperator,
	type PDFPage,
	type PDFRef,
	rectangle,
	setFillingGrayscaleColor,
	setFontAndSize,
	setStrokingGrayscaleColor,
	setTextMatrix,
	showText,
} from "@cantoo/pdf-lib";
import type { FillRequest } from "@/shared/pdf/messages";
import { type Frame, getUprightSize, registerAppearance } from "./frames";
import { fitExcerpt, fitText, LINE_HEIGHT, type Size, type TextLayout, wrapText } from "./textLayout";

export const FONT_KEY = "PenlightAnswer";

// Joiners and variation selectors, which have no shape of their own.
const INVISIBLE_PATTERN = /\p{Default_Ignorable_Code_Point}/gu;
// In points.
const PADDING = 2;
const EXTRA_PAGE_MARGIN = 56;
const EXTRA_PAGE_FONT_SIZE = 11;
const EXTRA_PAGE_LINE_HEIGHT = 17;

interface AnswerAppearance {
	ref: PDFRef;
	/** The whole answer, or its start and the note that refers to the extra page. */
	visibleText: string;
	fontSize: number;
}

/** Draws answers, and collects those that do not fit for the extra pages. */
export class AnswerWriter {
	/** Characters of the answers that the font lacks. */
	readonly missingCharacters = new Set<string>();
	private readonly codePoints: Set<number | undefined>;
	private readonly longAnswers: { heading: string; text: string }[] = [];
	private readonly textWidths = new Map<string, number>();

	constructor(
		private readonly pdf: PDFDocument,
		private readonly font: PDFFont,
		private readonly labels: FillRequest["labels"],
	) {
		this.codePoints = new Set(font.getCharacterSet());
	}

	/** With `combCellCount`, a text that is short enough gets one character per cell. */
	createAppearance(answer: string, frame: Frame, pageIndex: number, combCellCount = 0): AnswerAppearance {
		const text = this.replaceMissingCharacters(answer);
		const { width, height } = getUprightSize(frame);
		const innerSize = { width: width - 2 * PADDING, height };
		const characters = Array.from(text);
		const isComb = characters.length <= combCellCount && !text.includes("\n");
		const fullLayout = fitText(text, isComb ? { width: Infinity, height } : innerSize, this.measureText);
		const { lines, fontSize } = fullLayout ?? this.addLongAnswer(text, innerSize, pageIndex);

		const lineHeight = fontSize * LINE_HEIGHT;
		const freeHeight = height - lines.length * lineHeight;
		const topInset = height < 2 * lineHeight ? freeHeight / 2 : Math.min(PADDING, freeHeight / 2);
		const baseline = height - topInset - fontSize * 0.95;
		const textOperators = isComb
			? characters.flatMap((character, index) => {
					const centreX = ((index + 0.5) * width) / combCellCount;
					return this.showTextAt(character, centreX - (this.measureText(character) * fontSize) / 2, baseline);
				})
			: lines.flatMap((line, index) => this.showTextAt(line, PADDING, baseline - index * lineHeight));
		const operators = [
			// The white fill keeps the paper's answer lines from striking through the text.
			setFillingGrayscaleColor(1),
			setStrokingGrayscaleColor(0.6),
			rectangle(0.5, 0.5, width - 1, height - 1),
			fillAndStroke(),
			setFillingGrayscaleColor(0),
			beginText(),
			setFontAndSize(FONT_KEY, fontSize),
			...textOperators,
			endText(),
		];
		return {
			ref: registerAppearance(this.pdf.context, frame, operators, { [FONT_KEY]: this.font.ref }),
			visibleText: fullLayout ? text : lines.join("\n"),
			fontSize,
		};
	}

	/** Appends pages with each long answer in full, so that a marker reads it in one place. */
	appendExtraPages(): void {
		const [pageWidth, pageHeight] = PageSizes.A4;
		let page: PDFPage | undefined;
		let y = 0;
		const drawLine = (text: string, size: number, requiredLineCount: number): void => {
			if (!page || y - requiredLineCount * EXTRA_PAGE_LINE_HEIGHT < EXTRA_PAGE_MARGIN) {
				page = this.addExtraPage();
				y = pageHeight - EXTRA_PAGE_MARGIN - EXTRA_PAGE_LINE_HEIGHT;
			}
			y -= EXTRA_PAGE_LINE_HEIGHT;
			page.drawText(text, { x: EXTRA_PAGE_MARGIN, y, size });
		};
		const maxWidth = (pageWidth - 2 * EXTRA_PAGE_MARGIN) / EXTRA_PAGE_FONT_SIZE;
		for (const { heading, text } of this.longAnswers) {
			drawLine(heading, EXTRA_PAGE_FONT_SIZE + 2, 3);
			for (const line of wrapText(text, maxWidth, this.measureText)) drawLine(line, EXTRA_PAGE_FONT_SIZE, 1);
			y -= EXTRA_PAGE_LINE_HEIGHT;
		}
	}

	private replaceMissingCharacters(answer: string): string {
		const text = answer
			.normalize("NFC")
			.replace(/\r\n?/g, "\n")
			.replace(INVISIBLE_PATTERN, "")
			.replace(/[^\S\n]/g, " ");
		return text.trimEnd().replace(/./gu, (character) => {
			if (this.codePoints.has(character.codePointAt(0))) return character;
			this.missingCharacters.add(character);
			return "□";
		});
	}

	private addExtraPage(): PDFPage {
		const [width, height] = PageSizes.A4;
		const page = this.pdf.addPage([width, height]);
		// A new page would otherwise inherit these from the page tree.
		page.setRotation(degrees(0));
		page.setCropBox(0, 0, width, height);
		page.setFont(this.font);
		page.drawText(this.labels.extraPageTitle, {
			x: EXTRA_PAGE_MARGIN,
			y: height - EXTRA_PAGE_MARGIN,
			size: 16,
		});
		return page;
	}

	private addLongAnswer(text: string, size: Size, pageIndex: number): TextLayout {
		const number = String(this.longAnswers.length + 1);
		const formatLabel = (label: string): string =>
			label.replace("{number}", number).replace("{page}", String(pageIndex + 1));
		this.longAnswers.push({ heading: formatLabel(this.labels.extraAnswerHeading), text });
		const shortNote = `→${number}`;
		return (
			fitExcerpt(text, formatLabel(this.labels.continuationNote), size, this.measureText) ??
			fitExcerpt(text, shortNote, size, this.measureText) ?? { lines: [shortNote], fontSize: 6 }
		);
	}

	private showTextAt(text: string, x: number, y: number): PDFOperator[] {
		return [setTextMatrix(1, 0, 0, 1, x, y), showText(this.font.encodeText(text))];
	}

	private readonly measureText = (text: string): number => {
		const width = this.textWidths.get(text) ?? this.font.widthOfTextAtSize(text, 1);
		this.textWidths.set(text, width);
		return width;
	};
}
