import { toByteArray } from "base64-js";
import type { ExternalFile, FilePicker } from "@/platform/FilePicker";

function wrapBlob(blob: Blob, name: string): ExternalFile {
	return { name, byteCount: blob.size, readBytes: async () => new Uint8Array(await blob.arrayBuffer()) };
}

export const filePicker: FilePicker = {
	pickFile: () =>
		new Promise((resolve) => {
			const input = document.createElement("input");
			input.type = "file";
			input.onchange = input.oncancel = () => {
				const file = input.files?.[0];
				resolve(file ? wrapBlob(file, file.name) : null);
			};
			input.click();
		}),
	// An "Open with" URL has the form content://preview/NAME#BASE64.
	resolveFileUrl: async (url) => {
		const { pathname, hash } = new URL(url);
		return wrapBlob(new Blob([toByteArray(hash.slice(1)).slice()]), decodeURIComponent(pathname.slice(1)));
	},
};
