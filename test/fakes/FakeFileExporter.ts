export class FakeFileExporter {
	bytesByUri = new Map();
	sharedFiles = [];
	isWriteFailing = false;

	async saveFile({ name, bytes }) {
		const uri = `content://provider/${name}`;
		await this.overwriteFile(uri, bytes);
		return uri;
	}

	async hasAccess(uri) {
		return this.bytesByUri.has(uri);
	}

	async overwriteFile(uri, bytes) {
		if (this.isWriteFailing) throw new Error(`Write failed for uri ${uri}`);
		this.bytesByUri.set(uri, bytes);
	}

	async shareFile(file) {
		this.sharedFiles.push(file);
	}
}
