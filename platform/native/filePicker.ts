import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { Platform } from "react-native";
import type { ExternalFile, FilePicker } from "../FilePicker";
import { createCacheDirectory } from "./cacheDirectory";
import { isInboxCopy } from "./externalFiles";

function wrapTemporaryCopy(file: File, name: string): ExternalFile {
	return { name, byteCount: file.size, readBytes: () => file.bytes().finally(() => file.delete()) };
}

export const filePicker: FilePicker = {
	pickFile: async () => {
		// Android reads in place, so an oversized file is refused without being copied.
		const isCopied = Platform.OS === "ios";
		// Every type is offered, because a file without an extension has no known type.
		const { assets } = await getDocumentAsync({ copyToCacheDirectory: isCopied });
		const asset = assets?.[0];
		if (!asset) return null;
		const file = new File(asset.uri);
		if (isCopied) return wrapTemporaryCopy(file, asset.name);
		return { name: asset.name, byteCount: asset.size ?? 0, readBytes: () => file.bytes() };
	},
	resolveFileUrl: async (url) => {
		// A content URI has no name in it, but a copy into a directory takes the provider's display name.
		const directory = createCacheDirectory();
		const source = new File(url);
		await source.copy(directory);
		if (isInboxCopy(url)) source.delete();
		const [copy] = directory.list();
		if (!(copy instanceof File)) throw new Error(`Copying url ${url} produced no file`);
		return wrapTemporaryCopy(copy, copy.name);
	},
};
