/** A file that another app or a storage provider supplied. */
export interface ExternalFile {
	name: string;
	/** Zero when the provider does not report a size. */
	byteCount: number;
	/** Call at most once, and promptly: the system's permission is temporary. */
	readBytes(): Promise<Uint8Array>;
}

export interface FilePicker {
	/** Opens the system picker. Resolves to null when the user cancels. */
	pickFile(): Promise<ExternalFile | null>;
	/** Resolves to the file behind the `file:` or `content:` URL that "Open with" delivered. */
	resolveFileUrl(url: string): Promise<ExternalFile>;
}
