import { del, delMany, get, keys, set } from "idb-keyval";
import type { FileStore } from "@/platform/FileStore";
import { previewStore } from "./storage";

async function readBytes(path: string): Promise<Uint8Array<ArrayBuffer>> {
	const bytes = await get<Uint8Array<ArrayBuffer>>(path, previewStore);
	if (!bytes) throw new Error(`No file at path ${path}`);
	return bytes;
}

export const fileStore: FileStore = {
	readBytes,
	writeBytes: (path, bytes) => set(path, bytes.slice(), previewStore),
	hasFile: async (path) => (await keys(previewStore)).includes(path),
	deleteFile: (path) => del(path, previewStore),
	deleteDirectory: async (directory) => {
		const paths = await keys<string>(previewStore);
		await delMany(
			paths.filter((path) => path.startsWith(`${directory}/`)),
			previewStore,
		);
	},
	resolveUri: async (path) => URL.createObjectURL(new Blob([await readBytes(path)])),
};
