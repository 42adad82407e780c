import { strToU8, zipSync } from "fflate";
import mammoth from "mammoth";

/** The members of mammoth's document model that the conversion reads. mammoth types the model as `any`. */
export interface MammothElement {
	type:
		| "document"
		| "paragraph"
		| "run"
		| "text"
		| "tab"
		| "break"
		| "checkbox"
		| "hyperlink"
		| "bookmarkStart"
		| "table"
		| "tableRow"
		| "tableCell";
	children?: MammothElement[];
	value?: string;
	name?: string;
	checked?: boolean;
	isBold?: boolean;
	isItalic?: boolean;
	isUnderline?: boolean;
	isStrikethrough?: boolean;
	highlight?: string | null;
	verticalAlignment?: "baseline" | "superscript" | "subscript";
	isHeader?: boolean;
	colSpan?: number;
	rowSpan?: number;
}

/** Returns the blocks of a self-contained `w:document`, with tracked changes accepted and cells merged. */
export async function readMammothElements(documentXml: string): Promise<MammothElement[]> {
	const archive = zipSync({ "word/document.xml": strToU8(documentXml) }, { level: 0 });
	// The build that Metro resolves reads `arrayBuffer`, and the Node build reads `buffer`.
	const input = { arrayBuffer: archive.buffer, buffer: archive };
	let elements: MammothElement[] = [];
	await mammoth.convertToHtml(input, {
		includeDefaultStyleMap: false,
		// The model is the result. Returning an empty document skips the HTML rendering.
		transformDocument: (root: MammothElement) => {
			elements = root.children ?? [];
			return { ...root, children: [] };
		},
	});
	return elements;
}
