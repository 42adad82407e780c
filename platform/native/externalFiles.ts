/** A file of an Android document provider. */
interface ProviderFile {
	write(bytes: Uint8Array): void;
	truncate(): void;
	read(): Promise<Uint8Array>;
}

/** iOS hands over an "Open with" file as a copy in the app's Inbox, and never deletes it. */
export function isInboxCopy(url: string): boolean {
	return /^file:.*\/Containers\/Data\/Application\/[^/]+\/(Documents\/|tmp\/[^/]+-)Inbox\//.test(url);
}

async function hasContent(file: ProviderFile, expectedBytes: Uint8Array): Promise<boolean> {
	const bytes = await file.read();
	return bytes.length === expectedBytes.length && bytes.every((byte, index) => byte === expectedBytes[index]);
}

/** Some providers keep the tail of a longer file after a write, and others reject truncation, so it truncates only when needed. */
export async function replaceContent(file: ProviderFile, bytes: Uint8Array): Promise<void> {
	file.write(bytes);
	if (await hasContent(file, bytes)) return;
	file.truncate();
	file.write(bytes);
	if (!(await hasContent(file, bytes)))
		throw new Error(`The provider's file differs from the ${bytes.length} bytes that were written`);
}
