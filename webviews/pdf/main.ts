import { fromByteArray, toByteArray } from "base64-js";
import { CHUNK_BYTE_COUNT } from "@/shared/pdf/messages";
import { announceReady, exposeFunctions } from "./appConnection";
import { readEmbeddedFile } from "./embeddedFiles";
import { inspectDocument } from "./inspectDocument";
import { loadPdf } from "./loadPdf";
import { openHtmlSource } from "./viewer/openHtmlSource";
import { openPdfSource } from "./viewer/openPdfSource";
import { startViewer } from "./viewer/startViewer";
import { useViewerState } from "./viewer/viewerStore";

const uploadedChunks: BlobPart[] = [];
let filledBytes: Uint8Array = new Uint8Array();

async function takeUploadedBytes(): Promise<Uint8Array> {
	return new Uint8Array(await new Blob(uploadedChunks.splice(0)).arrayBuffer());
}

exposeFunctions({
	appendChunk: async (base64) => void uploadedChunks.push(toByteArray(base64) as Uint8Array<ArrayBuffer>),
	inspectPdf: async () => inspectDocument(loadPdf(await takeUploadedBytes())),
	fillPdf: async (request) => {
		// pdf-lib and fontkit are evaluated only for an export.
		const { fillPdf } = await import("./fill/fillPdf");
		const { bytes, missingCharacters } = await fillPdf(
			await takeUploadedBytes(),
			readEmbeddedFile("DejaVuSans.ttf"),
			request,
		);
		filledBytes = bytes;
		return { byteCount: bytes.length, missingCharacters };
	},
	readChunk: async (byteOffset) =>
		fromByteArray(filledBytes.subarray(byteOffset, byteOffset + CHUNK_BYTE_COUNT)),
	updateState: async (changes) => useViewerState.setState(changes),
	openFile: async (format, position) => {
		const bytes = await takeUploadedBytes();
		const source = format === "pdf" ? await openPdfSource(bytes) : openHtmlSource(bytes);
		exposeFunctions(startViewer(source, position));
		return source.pageCount;
	},
});
announceReady();
