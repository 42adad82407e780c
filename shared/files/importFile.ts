import { insertWorksheet } from "@/db/repositories/worksheets";
import type { Worksheet } from "@/db/schema/worksheets";
import type { ExternalFile } from "@/platform/FilePicker";
import type { PlatformServices } from "@/platform/PlatformServices";
import { getItemDirectory } from "../data/storagePaths";
import { type DocxOmission, readDocx } from "../docx/docx";
import type { PdfProcessor } from "../pdf/PdfProcessor";
import { createSubtask, type Task, yieldProgress } from "../tasks/task";
import { getPlainText } from "../text/richText";
import { hasAlphanumeric } from "../text/words";
import { detectFileFormat } from "./fileFormats";
import { FileRejectedError, isOverSizeLimit, MAX_PAGE_COUNT } from "./fileLimits";
import { getTitleFromFileName } from "./fileNames";

export interface ImportServices extends Pick<PlatformServices, "database" | "createId"> {
	fileStore: Pick<PlatformServices["fileStore"], "writeBytes">;
	pdfProcessor: Pick<PdfProcessor, "inspectPdf">;
}

export interface ImportedFile {
	worksheet: Worksheet;
	hasText: boolean;
	omissions: DocxOmission[];
}

type Inspection = Omit<ImportedFile, "worksheet"> & Pick<Worksheet, "pageCount" | "fieldCount">;

const READ_FRACTION = 0.1;

function assertFileSize(byteCount: number): void {
	if (isOverSizeLimit(byteCount)) throw new FileRejectedError("tooLarge");
}

async function inspectDocx({ createId }: ImportServices, bytes: Uint8Array, task: Task): Promise<Inspection> {
	const { body, omissions } = await readDocx(bytes, { ...task, createId });
	return { hasText: hasAlphanumeric(getPlainText(body)), omissions, pageCount: null, fieldCount: 0 };
}

async function inspectPdf(
	{ pdfProcessor }: ImportServices,
	bytes: Uint8Array,
	task: Task,
): Promise<Inspection> {
	const inspection = await pdfProcessor.inspectPdf(bytes, task);
	if (inspection.outcome !== "readable") throw new FileRejectedError(inspection.outcome);
	const { hasText, pageCount, fieldCount } = inspection;
	if (pageCount > MAX_PAGE_COUNT) throw new FileRejectedError("tooManyPages");
	return { hasText, omissions: [], pageCount, fieldCount };
}

/** Adds `file` to the Library with its bytes unchanged. A rejected or cancelled import stores nothing. */
export async function importFile(
	services: ImportServices,
	profileId: string,
	file: ExternalFile,
	task: Task = {},
): Promise<ImportedFile> {
	assertFileSize(file.byteCount);
	const bytes = await file.readBytes();
	assertFileSize(bytes.length);
	const format = detectFileFormat(bytes);
	await yieldProgress(task, READ_FRACTION);
	const inspectFile = format === "pdf" ? inspectPdf : inspectDocx;
	const { hasText, omissions, ...counts } = await inspectFile(
		services,
		bytes,
		createSubtask(task, READ_FRACTION, 1),
	);
	await yieldProgress(task, 1);

	const id = services.createId();
	const worksheet: Worksheet = {
		id,
		profileId,
		title: getTitleFromFileName(file.name),
		filePath: `${getItemDirectory(profileId, id)}/original.${format}`,
		format,
		...counts,
		fieldValues: {},
		answerBoxes: [],
		writtenFieldNames: [],
		viewMode: "page",
		readingPosition: null,
		updatedAt: Date.now(),
	};
	await services.fileStore.writeBytes(worksheet.filePath, bytes);
	insertWorksheet(services.database, worksheet);
	return { worksheet, hasText, omissions };
}
