export const MAX_FILE_MEGABYTES = 30;
export const MAX_UNPACKED_MEGABYTES = 200;
export const MAX_PAGE_COUNT = 1000;
export const BYTES_PER_MEGABYTE = 1024 * 1024;

export type RejectionReason =
	| "unsupported"
	| "protected"
	| "protectedWord"
	| "damaged"
	| "tooLarge"
	| "tooManyPages"
	| "tooLargeUnpacked";

/** The file itself is the cause, so a retry would fail in the same way. */
export class FileRejectedError extends Error {
	constructor(
		readonly reason: RejectionReason,
		options?: ErrorOptions,
	) {
		super(`File rejected with reason ${reason}`, options);
	}
}

export function isOverSizeLimit(byteCount: number): boolean {
	return byteCount > MAX_FILE_MEGABYTES * BYTES_PER_MEGABYTE;
}
