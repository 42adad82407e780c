import { Directory, File, Paths } from "expo-file-system";
import type { FileStore } from "../FileStore";

export const fileStore: FileStore = {
	readBytes: (path) => new File(Paths.document, path).bytes(),
	writeBytes: async (path, bytes) => {
		const file = new File(Paths.document, path);
		file.create({ intermediates: true, overwrite: true });
		file.write(bytes);
	},
	hasFile: async (path) => new File(Paths.document, path).exists,
	deleteFile: async (path) => {
		const file = new File(Paths.document, path);
		if (file.exists) file.delete();
	},
	deleteDirectory: async (path) => {
		const directory = new Directory(Paths.document, path);
		if (directory.exists) directory.delete();
	},
	resolveUri: async (path) => new File(Paths.document, path).uri,
};
