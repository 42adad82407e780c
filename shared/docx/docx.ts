import type { RichTextNode } from "@/db/schema/richText";
import type { PageLayout } from "@/platform/Printer";
import type { OutputDocument } from "../printing/OutputDocument";
import type { Task } from "../tasks/task";
import type { EmbeddedPicture } from "../text/EmbeddedPicture";

/** A kind of Word content that rich text cannot hold. */
export type DocxOmission =
	"headers" | "colours" | "styling" | "links" | "comments" | "pictures" | "diagrams" | "drawings" | "objects";

export interface DocxContent {
	body: RichTextNode;
	pictures: EmbeddedPicture[];
	omissions: DocxOmission[];
}

export interface ReadDocxOptions extends Task {
	/** Supplies each picture's ID. */
	createId(): string;
}

// The inline requires keep mammoth and docx from being evaluated at start-up.

/** Rejects with FileRejectedError when `bytes` is not a readable Word file within the limits. */
export function readDocx(bytes: Uint8Array, options: ReadDocxOptions): Promise<DocxContent> {
	const { parseDocx }: typeof import("./reading/parseDocx") = require("./reading/parseDocx");
	return parseDocx(bytes, options);
}

export function writeDocx(output: OutputDocument, page: PageLayout, task: Task = {}): Promise<Uint8Array> {
	const { buildDocx }: typeof import("./writing/buildDocx") = require("./writing/buildDocx");
	return buildDocx(output, page, task);
}
