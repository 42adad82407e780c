import type { Extensions } from "@tiptap/core";
import { Highlight } from "@tiptap/extension-highlight";
import { Subscript } from "@tiptap/extension-subscript";
import { Superscript } from "@tiptap/extension-superscript";
import { Table, TableCell, TableHeader, TableRow } from "@tiptap/extension-table";
import { TextAlign } from "@tiptap/extension-text-align";
import { StarterKit } from "@tiptap/starter-kit";
import { PictureNode } from "./pictureNode";
import { VoiceNoteNode } from "./voiceNoteNode";

const UNUSED_STARTER_EXTENSIONS = {
	blockquote: false,
	code: false,
	codeBlock: false,
	horizontalRule: false,
	link: false,
	trailingNode: false,
} as const;

const CELL_SPANS_ONLY = { addAttributes: () => ({ colspan: { default: 1 }, rowspan: { default: 1 } }) };

/** The schema of `RichTextNode`. */
export const RICH_TEXT_EXTENSIONS: Extensions = [
	StarterKit.configure({ ...UNUSED_STARTER_EXTENSIONS, heading: { levels: [1, 2, 3] } }),
	TextAlign.configure({ types: ["heading", "paragraph"] }),
	Highlight,
	Subscript,
	Superscript,
	Table,
	TableRow,
	TableCell.extend(CELL_SPANS_ONLY),
	TableHeader.extend(CELL_SPANS_ONLY),
	PictureNode,
	VoiceNoteNode,
];

/** Paragraphs and line breaks only. */
export const PLAIN_TEXT_EXTENSIONS: Extensions = [
	StarterKit.configure({
		...UNUSED_STARTER_EXTENSIONS,
		bold: false,
		bulletList: false,
		heading: false,
		italic: false,
		listItem: false,
		listKeymap: false,
		orderedList: false,
		strike: false,
		underline: false,
	}),
];
