import type { RichTextNode } from "@/db/schema/richText";

/** Replaces a body's top-level blocks from `startIndex` up to, but excluding, `endIndex`. */
export interface BlockEdit {
	startIndex: number;
	endIndex: number;
	blocks: RichTextNode[];
}

export function applyBlockEdit(
	body: RichTextNode,
	{ startIndex, endIndex, blocks }: BlockEdit,
): RichTextNode {
	const content = body.content ?? [];
	return { ...body, content: [...content.slice(0, startIndex), ...blocks, ...content.slice(endIndex)] };
}
