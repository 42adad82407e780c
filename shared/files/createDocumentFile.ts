import { listPictures } from "@/db/repositories/media";
import type { Document } from "@/db/schema/documents";
import type { PlatformServices } from "@/platform/PlatformServices";
import { writeDocx } from "../docx/docx";
import { createDocumentPdf } from "../printing/createDocumentPdf";
import { getDocumentPageLayout, type OutputDocument } from "../printing/OutputDocument";
import { type Task, yieldProgress } from "../tasks/task";
import type { EmbeddedPicture } from "../text/EmbeddedPicture";
import type { FileFormat } from "./fileFormats";

export type OutputServices = Pick<PlatformServices, "database" | "fileStore" | "printer" | "regionCode">;

interface DocumentFileOptions
	extends Pick<OutputDocument, "coverSheet" | "headerText" | "isDoubleSpaced" | "appendixPdf"> {
	format: FileFormat;
	task?: Task;
}

function loadPictures(
	{ database, fileStore }: OutputServices,
	documentId: string,
): Promise<EmbeddedPicture[]> {
	return Promise.all(
		listPictures(database, documentId).map(async (picture) => ({
			...picture,
			bytes: await fileStore.readBytes(picture.imagePath),
		})),
	);
}

/** Renders a stored Document, with its pictures, as a page-numbered Word file or PDF. */
export async function createDocumentFile(
	services: OutputServices,
	{ id, title, body }: Pick<Document, "id" | "title" | "body">,
	{ format, task = {}, ...layout }: DocumentFileOptions,
): Promise<Uint8Array> {
	const output = { title, body, pictures: await loadPictures(services, id), ...layout };
	const bytes = await (format === "pdf"
		? createDocumentPdf(services, output, task)
		: writeDocx(output, getDocumentPageLayout(services.regionCode), task));
	// The last step of each format is synchronous, so a tap on Cancel can still be waiting.
	await yieldProgress(task, 1);
	return bytes;
}
