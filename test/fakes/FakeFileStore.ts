import type { FileStore } from "@/platform/FileStore";

export class FakeFileStore implements FileStore {
	files = new Map<string, Uint8Array<ArrayBuffer>>();

	async readBytes(path: string) {
		const bytes = this.files.get(path);
		if (!bytes) throw new Error(`No file at path ${path}`);
		return bytes.slice();
	}

	async writeBytes(path: string, bytes: Uint8Array) {
		this.files.set(path, new Uint8Array(bytes));
	}

	async hasFile(path: string) {
		return this.files.has(path);
	}

	async deleteFile(path: string) {
		this.files.delete(path);
	}

	async deleteDirectory(directory: string) {
		for (const path of this.files.keys()) {
			if (path.startsWith(`${directory}/`)) this.files.delete(path);
		}
	}

	async resolveUri(path: string) {
		return `file:///documents/${path}`;
	}
}
