/** The app's private document directory. Paths are relative, because iOS moves the directory on update. */
export interface FileStore {
	readBytes(path: string): Promise<Uint8Array<ArrayBuffer>>;
	/** Creates parent directories and replaces an existing file. */
	writeBytes(path: string, bytes: Uint8Array): Promise<void>;
	hasFile(path: string): Promise<boolean>;
	/** Does nothing when `path` does not exist. */
	deleteFile(path: string): Promise<void>;
	/** Deletes recursively. Does nothing when `path` does not exist. */
	deleteDirectory(path: string): Promise<void>;
	/** Returns a URI that image and audio components can load during this launch. */
	resolveUri(path: string): Promise<string>;
}
