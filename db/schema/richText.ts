/**
 * The ProseMirror JSON stored in `documents.body`. Attributes by node type:
 * - paragraph: `textAlign` ("left", "center", "right", "justify" or null)
 * - heading: `level` (1 to 3) and `textAlign`
 * - orderedList: `start` (first number) and `type` ("1", "a", "A", "i", "I" or null)
 * - tableCell, tableHeader: `colspan` and `rowspan`
 * - picture (inline atom): `pictureId`
 * - voiceNote (inline atom): `voiceNoteId`
 */
export interface RichTextNode {
	type: RichTextNodeType;
	attrs?: RichTextAttributes;
	content?: RichTextNode[];
	marks?: { type: RichTextMarkType }[];
	text?: string;
}

export const RICH_TEXT_NODE_TYPES = [
	"doc",
	"paragraph",
	"heading",
	"bulletList",
	"orderedList",
	"listItem",
	"table",
	"tableRow",
	"tableCell",
	"tableHeader",
	"text",
	"hardBreak",
	"picture",
	"voiceNote",
] as const;

export type RichTextNodeType = (typeof RICH_TEXT_NODE_TYPES)[number];

export const RICH_TEXT_MARK_TYPES = [
	"bold",
	"italic",
	"underline",
	"strike",
	"highlight",
	"superscript",
	"subscript",
] as const;

export type RichTextMarkType = (typeof RICH_TEXT_MARK_TYPES)[number];

export interface RichTextAttributes {
	textAlign?: "left" | "center" | "right" | "justify" | null;
	level?: number;
	start?: number;
	type?: "1" | "a" | "A" | "i" | "I" | null;
	colspan?: number;
	rowspan?: number;
	pictureId?: string;
	voiceNoteId?: string;
}
