import { CHUNK_BYTE_COUNT } from "./messages";
import { PdfProcessor } from "./PdfProcessor";

/** A page whose filled PDF is the uploaded file. */
function createEchoPage() {
	const chunks = [];
	return {
		appendChunk: async (chunk) => chunks.push(chunk),
		fillPdf: async () => ({ byteCount: chunks.map(atob).join("").length, missingCharacters: [] }),
		readChunk: async (byteOffset) => chunks[byteOffset / CHUNK_BYTE_COUNT],
	};
}

test("a file of several chunks crosses the bridge unchanged in both directions", async () => {
	const bytes = Uint8Array.from({ length: 2 * CHUNK_BYTE_COUNT + 5 }, (_, index) => index % 251);
	const processor = new PdfProcessor();
	const result = processor.fillPdf(bytes, {});
	processor.store.getState().tasks[0].onConnect(createEchoPage());
	expect(Buffer.compare((await result).bytes, bytes)).toBe(0);
});

test("aborting a task removes its page", async () => {
	const processor = new PdfProcessor();
	const controller = new AbortController();
	const result = processor.inspectPdf(new Uint8Array(1), { signal: controller.signal });
	controller.abort();
	await expect(result).rejects.toThrow("aborted");
	expect(processor.store.getState().tasks).toEqual([]);
});
