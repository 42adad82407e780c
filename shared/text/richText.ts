import type { Document } from "@/db/schema/documents";
import type { RichTextNode } from "@/db/schema/richText";
import { countWords } from "./words";

/** Returns the text of `node`, with one line per paragraph or heading. */
export function getPlainText(node: RichTextNode): string {
	if (node.type === "text") return node.text ?? "";
	if (node.type === "hardBreak") return "\n";
	if (node.type === "picture" || node.type === "voiceNote") return " ";
	const isTextBlock = node.type === "paragraph" || node.type === "heading";
	return (node.content ?? []).map(getPlainText).join(isTextBlock ? "" : "\n");
}

/** Returns `body` with the document columns that derive from it. Every write of `body` goes through this. */
export function createBodyColumns(body: RichTextNode): Pick<Document, "body" | "plainText" | "wordCount"> {
	const plainText = getPlainText(body);
	return { body, plainText, wordCount: countWords(plainText) };
}
