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

/** Returns a body with one paragraph per line of `text`. */
export function createPlainBody(text: string): RichTextNode {
	const paragraphs = text
		.split(/\r\n?|\n/)
		.map(
			(line): RichTextNode =>
				line ? { type: "paragraph", content: [{ type: "text", text: line }] } : { type: "paragraph" },
		);
	return { type: "doc", content: paragraphs };
}
