import type { Worksheet } from "@/db/schema/worksheets";
import type { PlatformServices } from "@/platform/PlatformServices";
import { readDocx } from "@/shared/docx/docx";
import { renderRichTextHtml } from "@/shared/html/renderRichTextHtml";

export interface ViewerFile {
	format: "pdf" | "html";
	bytes: Uint8Array;
}

/** Reads a PDF as it is, and converts a Word file to HTML. */
export async function loadViewerFile(
	{ fileStore, createId }: Pick<PlatformServices, "fileStore" | "createId">,
	{ format, filePath }: Worksheet,
): Promise<ViewerFile> {
	const bytes = await fileStore.readBytes(filePath);
	if (format === "pdf") return { format, bytes };
	const { body, pictures } = await readDocx(bytes, { createId });
	return { format: "html", bytes: new TextEncoder().encode(renderRichTextHtml(body, pictures)) };
}
