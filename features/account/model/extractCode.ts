import { SIGN_IN_CODE_LENGTH } from "@/api/contract/auth";

const WHOLE_CODE = /\b\d{3}[\s-]?\d{3}\b/;

/** Returns the digits of a typed code, or of the code within pasted text. */
export function extractCode(input: string): string {
	const text = input.normalize("NFKC");
	return (text.match(WHOLE_CODE)?.[0] ?? text).replace(/\D/g, "").slice(0, SIGN_IN_CODE_LENGTH);
}
