export class FakeFileStore {
	files = new Map();

	async readBytes(path) {
		if (!this.files.has(path)) throw new Error(`No file at path ${path}`);
		return this.files.get(path).slice();
	}

	async writeBytes(path, bytes) {
		this.files.set(path, new Uint8Array(bytes));
	}

	async hasFile(path) {
		return this.files.has(path);
	}

	async deleteFile(path) {
		this.files.delete(path);
	}

	async deleteDirectory(directory) {
		for (const path of this.files.keys()) {
			if (path.startsWith(`${directory}/`)) this.files.delete(path);
		}
	}

	async resolveUri(path) {
		return `file:///documents/${path}`;
	}
}
