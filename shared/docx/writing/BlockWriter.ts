import { type ILevelsOptions, type IParagraphOptions, Paragraph, Table, TableCell, TableRow } from "docx";
import type { RichTextNode } from "@/db/schema/richText";
import { OUTPUT_STYLE } from "../../printing/OutputDocument";
import type { EmbeddedPicture } from "../../text/EmbeddedPicture";
import { createRuns } from "./createRuns";
import {
	getContinuationStyleId,
	getListIndent,
	LIST_ITEM_STYLE_ID,
	MAX_LIST_LEVEL,
	TWIPS_PER_POINT,
} from "./wordStyles";

export type WordBlock = Paragraph | Table;

interface BlockContext {
	/** The width of the page's text area or of the enclosing cell, in twips. */
	width: number;
	/** The level of the enclosing list item, if any. */
	listLevel?: number;
}

const TWIPS_PER_PIXEL = 15;
const CELL_MARGIN = OUTPUT_STYLE.cellPadding * TWIPS_PER_POINT;
const HEADING_STYLES = ["Heading1", "Heading2", "Heading3"] as const;
const ALIGNMENTS = { left: undefined, center: "center", right: "right", justify: "both" } as const;
const NUMBER_FORMATS = {
	"1": "decimal",
	a: "lowerLetter",
	A: "upperLetter",
	i: "lowerRoman",
	I: "upperRoman",
} as const;
const BULLETS = "•◦▪";

function createListLevel({ type, attrs }: RichTextNode, level: number): ILevelsOptions {
	const style = { paragraph: { indent: { left: getListIndent(level), hanging: getListIndent(0) } } };
	if (type === "bulletList")
		return { level, style, format: "bullet", text: BULLETS.charAt(level % BULLETS.length) };
	return {
		level,
		style,
		format: NUMBER_FORMATS[attrs?.type ?? "1"],
		text: `%${level + 1}.`,
		start: attrs?.start ?? 1,
	};
}

/** Converts rich-text blocks to Word blocks, and collects the numbering definitions that they refer to. */
export class BlockWriter {
	/** One definition per list, so that each keeps its own start and format. */
	readonly numberingDefinitions: { reference: string; levels: ILevelsOptions[] }[] = [];
	private readonly picturesById: Map<string, EmbeddedPicture>;

	constructor(pictures: readonly EmbeddedPicture[]) {
		this.picturesById = new Map(pictures.map((picture) => [picture.id, picture]));
	}

	writeBlockAt(siblings: RichTextNode[], index: number, context: BlockContext): WordBlock[] {
		const [node, nextNode] = siblings.slice(index, index + 2);
		const blocks = node ? this.writeBlock(node, context) : [];
		// Word joins two tables that have no paragraph between them.
		return node?.type === "table" && nextNode?.type === "table" ? [...blocks, new Paragraph({})] : blocks;
	}

	private writeBlock(node: RichTextNode, context: BlockContext): WordBlock[] {
		switch (node.type) {
			case "bulletList":
			case "orderedList":
				return this.writeList(node, context);
			case "table":
				return [this.writeTable(node, context)];
			case "heading":
				return [
					this.writeParagraph(node, context, { heading: HEADING_STYLES[(node.attrs?.level ?? 1) - 1] }),
				];
			default: {
				const style = context.listLevel === undefined ? undefined : getContinuationStyleId(context.listLevel);
				return [this.writeParagraph(node, context, { style })];
			}
		}
	}

	private writeParagraph(
		{ attrs, content = [] }: RichTextNode,
		{ width }: BlockContext,
		options: IParagraphOptions,
	): Paragraph {
		return new Paragraph({
			...options,
			alignment: ALIGNMENTS[attrs?.textAlign ?? "left"],
			children: createRuns(content, this.picturesById, width / TWIPS_PER_PIXEL),
		});
	}

	private writeList(list: RichTextNode, { width, listLevel }: BlockContext): WordBlock[] {
		const level = listLevel === undefined ? 0 : Math.min(listLevel + 1, MAX_LIST_LEVEL);
		const reference = `list-${this.numberingDefinitions.length}`;
		const levels = Array.from({ length: level + 1 }, (_, index) => createListLevel(list, index));
		this.numberingDefinitions.push({ reference, levels });

		const context = { width, listLevel: level };
		const itemOptions = { style: LIST_ITEM_STYLE_ID, numbering: { reference, level } };
		return (list.content ?? []).flatMap(({ content = [] }) =>
			content.flatMap((node, index) =>
				index === 0 ? this.writeParagraph(node, context, itemOptions) : this.writeBlock(node, context),
			),
		);
	}

	private writeTable({ content: rows = [] }: RichTextNode, { width }: BlockContext): Table {
		const countColumns = ({ content = [] }: RichTextNode): number =>
			content.reduce((sum, cell) => sum + (cell.attrs?.colspan ?? 1), 0);
		const columnCount = rows.reduce((maximum, row) => Math.max(maximum, countColumns(row)), 1);
		const columnWidth = Math.floor(width / columnCount);
		return new Table({
			width: { size: columnWidth * columnCount, type: "dxa" },
			columnWidths: Array.from({ length: columnCount }, () => columnWidth),
			margins: { top: CELL_MARGIN, left: CELL_MARGIN, right: CELL_MARGIN },
			rows: rows.map(({ content: cells = [] }) => {
				const isHeaderRow = cells.length > 0 && cells.every((cell) => cell.type === "tableHeader");
				return new TableRow({
					tableHeader: isHeaderRow || undefined,
					children: cells.map((cell) => this.writeCell(cell, columnWidth)),
				});
			}),
		});
	}

	private writeCell({ type, attrs, content = [] }: RichTextNode, columnWidth: number): TableCell {
		const { colspan = 1, rowspan = 1 } = attrs ?? {};
		const width = columnWidth * colspan;
		const context = { width: Math.max(width - 2 * CELL_MARGIN, CELL_MARGIN) };
		return new TableCell({
			columnSpan: colspan,
			rowSpan: rowspan,
			width: { size: width, type: "dxa" },
			shading: type === "tableHeader" ? { type: "clear", fill: OUTPUT_STYLE.headerCellColour } : undefined,
			children: content.flatMap((_, index) => this.writeBlockAt(content, index, context)),
		});
	}
}
