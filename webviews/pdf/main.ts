import { toByteArray } from "base64-js";
import { connectApp } from "./connectApp";
import { inspectDocument } from "./inspectDocument";
import { loadPdf } from "./loadPdf";

const uploadedChunks: BlobPart[] = [];

async function takeUploadedBytes(): Promise<Uint8Array> {
	return new Uint8Array(await new Blob(uploadedChunks.splice(0)).arrayBuffer());
}

connectApp({
	appendChunk: async (base64) => void uploadedChunks.push(toByteArray(base64) as Uint8Array<ArrayBuffer>),
	inspectPdf: async () => inspectDocument(loadPdf(await takeUploadedBytes())),
});
