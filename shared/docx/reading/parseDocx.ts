import { FileRejectedError } from "../../files/fileLimits";
import { createSubtask, type Task, yieldProgress } from "../../tasks/task";
import type { DocxContent, ReadDocxOptions } from "../docx";
import { BodyPreprocessor, isJoinedToNext } from "./BodyPreprocessor";
import { assembleBlocks, convertElements } from "./convertElements";
import { type DocumentParts, loadDocumentParts } from "./documentParts";
import { readMammothElements } from "./mammothElements";
import type { FlatBlock } from "./nestLists";
import { findChild, findDescendants, getDescendantText, serialiseElement, type XmlElement } from "./xml";

// mammoth parses synchronously, so it receives the body in batches of about this many characters.
const BATCH_LENGTH = 32_000;
const PARSING_FRACTION = 0.3;

/** A header or footer with only a page number is no loss, because every export is numbered. */
function hasMoreThanPageNumber(part: XmlElement): boolean {
	const otherText = getDescendantText(part, "w:t").replace(/page|of/gi, "");
	return /\p{L}/u.test(otherText) || findDescendants(part, "pic:pic").length > 0;
}

async function convertDocument(
	parts: DocumentParts,
	createId: () => string,
	task: Task,
): Promise<DocxContent> {
	const preprocessor = new BodyPreprocessor(parts, createId);
	const batches: FlatBlock[][] = [];
	let pendingXml = "";

	async function flushBatch(fraction: number): Promise<void> {
		const elements = await readMammothElements(
			serialiseElement(parts.root, `<w:body>${pendingXml}</w:body>`),
		);
		batches.push(convertElements(elements, preprocessor));
		pendingXml = "";
		await yieldProgress(task, fraction);
	}

	const blocks = findChild(parts.root, "w:body")?.children ?? [];
	for (const [index, block] of blocks.entries()) {
		pendingXml += preprocessor.rewriteElement(block);
		const isBatchBoundary = block.name === "w:p" && !isJoinedToNext(block);
		if (isBatchBoundary && pendingXml.length >= BATCH_LENGTH) await flushBatch(index / blocks.length);
	}
	for (const noteXml of preprocessor.rewriteNotes()) {
		pendingXml += noteXml;
		if (pendingXml.length >= BATCH_LENGTH) await flushBatch(1);
	}
	await flushBatch(1);

	const { picturesByBookmark, omissions } = preprocessor;
	if ([...parts.listXmlParts("header"), ...parts.listXmlParts("footer")].some(hasMoreThanPageNumber))
		omissions.add("headers");
	return {
		body: { type: "doc", content: assembleBlocks(batches.flat()) },
		pictures: [...picturesByBookmark.values()],
		omissions: [...omissions],
	};
}

export async function parseDocx(
	bytes: Uint8Array,
	{ createId, ...task }: ReadDocxOptions,
): Promise<DocxContent> {
	try {
		const parts = await loadDocumentParts(bytes, createSubtask(task, 0, PARSING_FRACTION));
		return await convertDocument(parts, createId, createSubtask(task, PARSING_FRACTION, 1));
	} catch (error) {
		if (error instanceof FileRejectedError || task.signal?.aborted) throw error;
		throw new FileRejectedError("damaged", { cause: error });
	}
}
