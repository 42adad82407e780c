import type { RichTextMarkType, RichTextNode } from "@/db/schema/richText";
import type { BodyPreprocessor } from "./BodyPreprocessor";
import type { MammothElement } from "./mammothElements";
import { type FlatBlock, nestLists } from "./nestLists";

type Bookmarks = Pick<BodyPreprocessor, "formatsByBookmark" | "picturesByBookmark">;

const SOFT_HYPHEN = "\u00AD";

function getRunMarks(run: MammothElement): RichTextMarkType[] {
	const markStates: [RichTextMarkType, boolean | undefined][] = [
		["bold", run.isBold],
		["italic", run.isItalic],
		["underline", run.isUnderline],
		["strike", run.isStrikethrough],
		["highlight", Boolean(run.highlight)],
		["superscript", run.verticalAlignment === "superscript"],
		["subscript", run.verticalAlignment === "subscript"],
	];
	return markStates.filter(([, isSet]) => isSet).map(([type]) => type);
}

function createTextNodes(text: string, markTypes: RichTextMarkType[] = []): RichTextNode[] {
	if (text === "") return [];
	const marks = markTypes.map((type) => ({ type }));
	return [marks.length > 0 ? { type: "text", text, marks } : { type: "text", text }];
}

function convertInline(
	element: MammothElement,
	marks: RichTextMarkType[],
	bookmarks: Bookmarks,
): RichTextNode[] {
	switch (element.type) {
		case "text":
			return createTextNodes((element.value ?? "").replaceAll(SOFT_HYPHEN, "").replaceAll("\n", " "), marks);
		case "tab":
			return createTextNodes("\t", marks);
		case "checkbox":
			return createTextNodes(element.checked ? "☒" : "☐", marks);
		case "break":
			return [{ type: "hardBreak" }];
		case "bookmarkStart": {
			const picture = bookmarks.picturesByBookmark.get(element.name ?? "");
			return picture ? [{ type: "picture", attrs: { pictureId: picture.id } }] : [];
		}
		default: {
			const childMarks = element.type === "run" ? getRunMarks(element) : marks;
			return (element.children ?? []).flatMap((child) => convertInline(child, childMarks, bookmarks));
		}
	}
}

/** Word splits text into runs at every edit, so neighbours often have the same marks. */
function mergeTextNodes(nodes: RichTextNode[]): RichTextNode[] {
	const getMarkKey = ({ marks = [] }: RichTextNode): string => marks.map((mark) => mark.type).join();
	const mergedNodes: RichTextNode[] = [];
	for (const node of nodes) {
		const previous = mergedNodes.at(-1);
		if (previous?.text && node.text && getMarkKey(previous) === getMarkKey(node)) previous.text += node.text;
		else mergedNodes.push(node);
	}
	return mergedNodes;
}

function convertParagraph(paragraph: MammothElement, bookmarks: Bookmarks): FlatBlock {
	const [format = {}] = (paragraph.children ?? []).flatMap(
		(child) => bookmarks.formatsByBookmark.get(child.name ?? "") ?? [],
	);
	const { textAlign = null, headingLevel, numberLabel, listPosition, continuedLevel } = format;
	const labelNodes = numberLabel ? createTextNodes(`${numberLabel} `) : [];
	const content = mergeTextNodes([...labelNodes, ...convertInline(paragraph, [], bookmarks)]);
	const node: RichTextNode = headingLevel
		? { type: "heading", attrs: { level: headingLevel, textAlign } }
		: { type: "paragraph", attrs: { textAlign } };
	return { node: content.length > 0 ? { ...node, content } : node, listPosition, continuedLevel };
}

function listChildren(parent: MammothElement, type: MammothElement["type"]): MammothElement[] {
	return (parent.children ?? []).filter((child) => child.type === type);
}

function convertRow(row: MammothElement, bookmarks: Bookmarks): RichTextNode {
	return {
		type: "tableRow",
		content: listChildren(row, "tableCell").map((cell) => ({
			type: row.isHeader ? "tableHeader" : "tableCell",
			attrs: { colspan: cell.colSpan, rowspan: cell.rowSpan },
			content: assembleBlocks(convertElements(cell.children ?? [], bookmarks)),
		})),
	};
}

export function convertElements(elements: MammothElement[], bookmarks: Bookmarks): FlatBlock[] {
	return elements.flatMap((element): FlatBlock[] => {
		if (element.type === "paragraph") return [convertParagraph(element, bookmarks)];
		const rows = listChildren(element, "tableRow").map((row) => convertRow(row, bookmarks));
		return rows.length > 0 ? [{ node: { type: "table", content: rows } }] : [];
	});
}

/** Returns the content of a document or a cell, which the editor's schema requires to be non-empty. */
export function assembleBlocks(flatBlocks: FlatBlock[]): RichTextNode[] {
	return flatBlocks.length > 0 ? nestLists(flatBlocks) : [{ type: "paragraph", attrs: { textAlign: null } }];
}
