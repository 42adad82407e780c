/** iOS rejects with PrintIncompleteException when the user closes the print dialog. */
export function isPrintCancellation(error: unknown): boolean {
	return error instanceof Error && "code" in error && error.code === "ERR_PRINT_INCOMPLETE";
}
