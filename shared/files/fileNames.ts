import { i18next } from "@/locales/i18n";
import { MAX_TITLE_LENGTHS } from "../items/titles";
import { truncateText } from "../text/truncateText";
import type { FileFormat } from "./fileFormats";

// File systems allow 255 bytes, and a UTF-16 unit takes up to 3 bytes in UTF-8.
const MAX_BASE_NAME_LENGTH = 80;

export function getTitleFromFileName(fileName: string): string {
	const baseName = fileName
		.normalize("NFC")
		.replace(/\.(pdf|docx)$/i, "")
		.trim();
	return truncateText(baseName, MAX_TITLE_LENGTHS.worksheet) || i18next.t("files:untitled");
}

/** Returns a name that is valid on iOS, Android, Windows and the cloud providers. */
export function createFileName(title: string, format: FileFormat): string {
	// expo-file-system leaves square brackets unescaped in a URI, which Android then rejects.
	const safeTitle = title.replace(/[\\/:*?"<>|#%[\]\p{Cc}\s]+/gu, " ");
	const baseName = truncateText(safeTitle, MAX_BASE_NAME_LENGTH).replace(/^[. ]+|[. ]+$/g, "");
	return `${baseName || i18next.t("files:untitled")}.${format}`;
}
