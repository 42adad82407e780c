import { fromByteArray, toByteArray } from "base64-js";
import { CHUNK_BYTE_COUNT, type PdfPageApi } from "./messages";

/** Waits for each chunk's acknowledgement, which keeps the app responsive and the bridge's queue short. */
export async function uploadBytes(
	page: PdfPageApi,
	bytes: Uint8Array,
	onProgress?: (fraction: number) => void,
): Promise<void> {
	for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
		const chunk = bytes.subarray(offset, offset + CHUNK_BYTE_COUNT);
		await page.appendChunk(fromByteArray(chunk));
		onProgress?.((offset + chunk.length) / bytes.length);
	}
}

export async function downloadBytes(page: PdfPageApi, byteCount: number): Promise<Uint8Array<ArrayBuffer>> {
	const bytes = new Uint8Array(byteCount);
	for (let offset = 0; offset < byteCount; offset += CHUNK_BYTE_COUNT)
		bytes.set(toByteArray(await page.readChunk(offset)), offset);
	return bytes;
}
