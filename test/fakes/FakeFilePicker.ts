export function createExternalFile(name, bytes) {
	return { name, byteCount: bytes.length, readBytes: async () => bytes };
}

export class FakeFilePicker {
	/** Each pick takes the first file. An empty list is a cancellation. */
	queuedFiles = [];
	filesByUrl = new Map();

	async pickFile() {
		return this.queuedFiles.shift() ?? null;
	}

	async resolveFileUrl(url) {
		if (!this.filesByUrl.has(url)) throw new Error(`No file at url ${url}`);
		return this.filesByUrl.get(url);
	}
}
