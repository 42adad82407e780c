import { findDocument } from "@/db/repositories/documents";
import { listPictures } from "@/db/repositories/media";
import { worksheets } from "@/db/schema/worksheets";
import { createFakeStorage, PROFILE_ID } from "@/test/createFakeStorage";
import { createDocx, createQuizDocx, PNG_BYTES } from "@/test/docxFixtures";
import { createExternalFile } from "@/test/fakes/FakeFilePicker";
import { createEditableCopy } from "./createEditableCopy";
import { importFile } from "./importFile";

const PDF_BYTES = Buffer.from("%PDF-1.7");
const LEGACY_WORD_BYTES = Buffer.from("d0cf11e0a1b11ae1", "hex");
const ENCRYPTED_WORD_BYTES = Buffer.concat([LEGACY_WORD_BYTES, Buffer.from("EncryptedPackage", "utf16le")]);
const MAX_BYTE_COUNT = 30 * 1024 * 1024;

let storage;
beforeEach(async () => {
	storage = await createFakeStorage();
});

function importBytes(bytes, { inspection, task, ...fileOverrides } = {}) {
	const inspectPdf = async () => ({
		outcome: "readable",
		pageCount: 4,
		fieldCount: 2,
		hasText: true,
		...inspection,
	});
	const file = { ...createExternalFile("Quiz.docx", bytes), ...fileOverrides };
	return importFile({ ...storage, pdfProcessor: { inspectPdf } }, PROFILE_ID, file, task);
}

describe("importFile", () => {
	test("adds the file to the Library", async () => {
		await importBytes(PDF_BYTES, { name: "Paper 1.pdf" });
		expect(storage.database.select().from(worksheets).all()).toMatchObject([
			{ title: "Paper 1", format: "pdf", pageCount: 4, fieldCount: 2 },
		]);
	});

	test("stores the bytes unchanged", async () => {
		const bytes = createQuizDocx();
		const { worksheet } = await importBytes(bytes);
		expect(await storage.fileStore.readBytes(worksheet.filePath)).toEqual(bytes);
	});

	test.each([
		["PAPER.PDF", "pdf", PDF_BYTES],
		["paper", "pdf", Buffer.from("\uFEFF\r\n%PDF-1.4")],
		["paper.pdf", "docx", createQuizDocx()],
	])("detects %s as %s by its content", async (name, expectedFormat, bytes) => {
		expect((await importBytes(bytes, { name })).worksheet.format).toBe(expectedFormat);
	});

	test.each([
		["a scan", PDF_BYTES],
		["an empty Word file", createDocx("<w:p/>")],
	])("imports %s and reports that it has no text", async (_, bytes) => {
		expect((await importBytes(bytes, { inspection: { hasText: false } })).hasText).toBe(false);
	});

	test.each([
		["a picture", "unsupported", PNG_BYTES, {}],
		["a legacy .doc", "unsupported", LEGACY_WORD_BYTES, {}],
		["an encrypted Word file", "protectedWord", ENCRYPTED_WORD_BYTES, {}],
		["an empty file", "damaged", new Uint8Array(), {}],
		["a PDF with a password", "protected", PDF_BYTES, { outcome: "protected" }],
		["a PDF of 1,001 pages", "tooManyPages", PDF_BYTES, { pageCount: 1001 }],
	])("rejects %s as %s and stores nothing", async (_, reason, bytes, inspection) => {
		await expect(importBytes(bytes, { inspection })).rejects.toMatchObject({ reason });
		expect(storage.fileStore.files.size).toBe(0);
	});

	test("rejects a file over 30 MB without reading it", async () => {
		const readBytes = jest.fn();
		await expect(importBytes(PDF_BYTES, { byteCount: MAX_BYTE_COUNT + 1, readBytes })).rejects.toMatchObject({
			reason: "tooLarge",
		});
		expect(readBytes).not.toHaveBeenCalled();
	});

	test("rejects a file over 30 MB whose provider reported no size", async () => {
		await expect(importBytes(new Uint8Array(MAX_BYTE_COUNT + 1), { byteCount: 0 })).rejects.toMatchObject({
			reason: "tooLarge",
		});
	});

	test("stores nothing when aborted at the last step", async () => {
		const controller = new AbortController();
		const task = {
			signal: controller.signal,
			onProgress: (fraction) => fraction === 1 && controller.abort(),
		};
		await expect(importBytes(PDF_BYTES, { task })).rejects.toThrow("aborted");
		expect(storage.fileStore.files.size).toBe(0);
	});
});

describe("createEditableCopy", () => {
	async function copyQuiz() {
		return createEditableCopy(storage, (await importBytes(createQuizDocx())).worksheet);
	}

	test("creates a document that is not linked to the original file", async () => {
		expect(findDocument(storage.database, PROFILE_ID, await copyQuiz())).toMatchObject({
			title: "Quiz (my copy)",
			format: "docx",
			sourceUri: null,
			wordCount: 12,
		});
	});

	test("gives the document its own picture files", async () => {
		const [picture] = listPictures(storage.database, await copyQuiz());
		expect(await storage.fileStore.readBytes(picture.imagePath)).toEqual(PNG_BYTES);
	});
});
