export interface OutgoingFile {
	/** One path segment, with its extension. */
	name: string;
	mimeType: string;
	bytes: Uint8Array;
}

/** Sends files out of the app through the system's dialogs, which include the installed cloud providers. */
export interface FileExporter {
	/** Opens the save dialog. Resolves to the URI that was written, or to null when the user cancels. */
	saveFile(file: OutgoingFile): Promise<string | null>;
	/** Resolves to false when a URI from `saveFile` can no longer be written without a dialog. */
	hasAccess(uri: string): Promise<boolean>;
	/** Rejects unless the file at `uri` holds exactly `bytes` afterwards. */
	overwriteFile(uri: string, bytes: Uint8Array): Promise<void>;
	/** Opens the share sheet. It also resolves when the user cancels, so callers announce no success. */
	shareFile(file: OutgoingFile): Promise<void>;
}
