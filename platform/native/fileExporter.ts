import { errorCodes, isErrorWithCode, saveDocuments } from "@react-native-documents/picker";
import { File, FileMode } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { FileExporter, OutgoingFile } from "../FileExporter";
import { createCacheDirectory } from "./cacheDirectory";
import { replaceContent } from "./externalFiles";

function writeCacheFile({ name, bytes }: OutgoingFile): File {
	const file = new File(createCacheDirectory(), name);
	file.create();
	file.write(bytes);
	return file;
}

export const fileExporter: FileExporter = {
	saveFile: async (file) => {
		const cacheFile = writeCacheFile(file);
		try {
			const [{ uri, error }] = await saveDocuments({
				sourceUris: [cacheFile.uri],
				fileName: file.name,
				mimeType: file.mimeType,
				copy: true,
			});
			if (error) throw new Error(`saveDocuments failed for uri ${uri}: ${error}`);
			return uri;
		} catch (error) {
			if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
			throw error;
		} finally {
			cacheFile.parentDirectory.delete();
		}
	},
	// Only Android grants access beyond the dialog, and `exists` is false once that grant has ended.
	hasAccess: async (uri) => uri.startsWith("content:") && new File(uri).exists,
	overwriteFile: (uri, bytes) => {
		const file = new File(uri);
		return replaceContent(
			{
				write: (content) => file.write(content),
				truncate: () => file.open(FileMode.Truncate).close(),
				read: () => file.bytes(),
			},
			bytes,
		);
	},
	// The receiving app can read the file after the sheet closes, so it stays in the cache.
	shareFile: async (file) => shareAsync(writeCacheFile(file).uri, { mimeType: file.mimeType }),
};
