import { toByteArray } from "base64-js";

/** Reads a file that vite.config.mts embedded in the page as a data block. */
export function readEmbeddedFile(fileName: string): Uint8Array {
	const base64 = document.getElementById(`file:${fileName}`)?.textContent;
	if (!base64) throw new Error(`No embedded file has fileName ${fileName}`);
	return toByteArray(base64);
}
