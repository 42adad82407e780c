import type { RichTextNode } from "@/db/schema/richText";

export interface DocumentPoint {
	depth: number;
	text: string;
	/** A picture or voiceNote node. */
	media?: RichTextNode;
}

const HEADING_LEVEL_COUNT = 2;
// Deeper points join the last list level, which keeps a usable line width on a phone.
const MAX_DEPTH = HEADING_LEVEL_COUNT + 3;

function createTextNodes(text: string): RichTextNode[] {
	return text === "" ? [] : [{ type: "text", text: text.replace(/\s+/g, " ") }];
}

function createMediaParagraphs({ media }: DocumentPoint): RichTextNode[] {
	return media ? [{ type: "paragraph", content: [media] }] : [];
}

function createHeadingBlocks(point: DocumentPoint): RichTextNode[] {
	if (point.text === "") return createMediaParagraphs(point);
	const heading: RichTextNode = {
		type: "heading",
		attrs: { level: point.depth + 1 },
		content: createTextNodes(point.text),
	};
	return [heading, ...createMediaParagraphs(point)];
}

function createListItem(point: DocumentPoint): RichTextNode {
	if (point.text === "" && point.media) return { type: "listItem", content: createMediaParagraphs(point) };
	const paragraph: RichTextNode = { type: "paragraph", content: createTextNodes(point.text) };
	return { type: "listItem", content: [paragraph, ...createMediaParagraphs(point)] };
}

/** Appends `item` to the list that ends `blocks`, `nestingLevel` lists down. */
function appendListItem(blocks: RichTextNode[], item: RichTextNode, nestingLevel: number): void {
	const lastBlock = blocks.at(-1);
	const items = lastBlock?.type === "bulletList" ? lastBlock.content : undefined;
	const lastItemBlocks = items?.at(-1)?.content;
	if (!items || !lastItemBlocks) blocks.push({ type: "bulletList", content: [item] });
	else if (nestingLevel === 0) items.push(item);
	else appendListItem(lastItemBlocks, item, nestingLevel - 1);
}

/** The first two depths become headings, and deeper ones nested bullets. Each section ends in a line to write on. */
export function createDocumentBody(points: readonly DocumentPoint[]): RichTextNode {
	const blocks: RichTextNode[] = [];
	for (const [index, point] of points.entries()) {
		if (point.depth < HEADING_LEVEL_COUNT) blocks.push(...createHeadingBlocks(point));
		else
			appendListItem(blocks, createListItem(point), Math.min(point.depth, MAX_DEPTH) - HEADING_LEVEL_COUNT);
		const nextDepth = points[index + 1]?.depth ?? 0;
		const isSectionEnd = nextDepth < HEADING_LEVEL_COUNT && nextDepth <= point.depth;
		if (isSectionEnd) blocks.push({ type: "paragraph" });
	}
	return { type: "doc", content: blocks };
}
