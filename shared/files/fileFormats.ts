import type { Worksheet } from "@/db/schema/worksheets";
import { FileRejectedError } from "./fileLimits";

export type FileFormat = Worksheet["format"];

export const MIME_TYPES: Record<FileFormat, string> = {
	pdf: "application/pdf",
	docx: "application/vnd.openxmlformats-officedocument.wordprocessingml.document",
};

const ZIP_SIGNATURE = "PK\x03\x04";
const PDF_SIGNATURE = "%PDF-";
const PDF_SIGNATURE_RANGE = 1024;
/** The container of both a legacy .doc and a password-protected .docx. */
const COMPOUND_FILE_SIGNATURE = "\xD0\xCF\x11\xE0";
const ENCRYPTED_STREAM_NAME_UTF16 = [..."EncryptedPackage"].join("\0");

function hasSignatureAt(bytes: Uint8Array, signature: string, offset: number): boolean {
	for (let index = 0; index < signature.length; index++) {
		if (bytes[offset + index] !== signature.charCodeAt(index)) return false;
	}
	return true;
}

function containsSignature(bytes: Uint8Array, signature: string): boolean {
	const firstByte = signature.charCodeAt(0);
	for (let offset = bytes.indexOf(firstByte); offset >= 0; offset = bytes.indexOf(firstByte, offset + 1)) {
		if (hasSignatureAt(bytes, signature, offset)) return true;
	}
	return false;
}

/** Decides by content, never by name. Throws FileRejectedError for any other format. */
export function detectFileFormat(bytes: Uint8Array): FileFormat {
	if (bytes.length === 0) throw new FileRejectedError("damaged");
	if (hasSignatureAt(bytes, ZIP_SIGNATURE, 0)) return "docx";
	if (containsSignature(bytes.subarray(0, PDF_SIGNATURE_RANGE), PDF_SIGNATURE)) return "pdf";
	const isEncrypted =
		hasSignatureAt(bytes, COMPOUND_FILE_SIGNATURE, 0) &&
		containsSignature(bytes, ENCRYPTED_STREAM_NAME_UTF16);
	throw new FileRejectedError(isEncrypted ? "protectedWord" : "unsupported");
}
