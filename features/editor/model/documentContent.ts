import type { RichTextNode } from "@/db/schema/richText";
import { MAX_TITLE_LENGTHS } from "@/shared/items/titles";
import { truncateText } from "@/shared/text/truncateText";

/** Returns the first line that has any text, within the title limit, or null when there is none. */
export function deriveTitle(plainText: string): string | null {
	const firstLine = /\S.*/.exec(plainText)?.[0];
	return firstLine ? truncateText(firstLine.replace(/\s+/g, " "), MAX_TITLE_LENGTHS.document) : null;
}

/** False when `node` holds only whitespace and empty paragraphs, headings or lists. */
export function hasContent(node: RichTextNode): boolean {
	if (node.type === "picture" || node.type === "voiceNote" || node.type === "table") return true;
	return /\S/.test(node.text ?? "") || (node.content ?? []).some(hasContent);
}
