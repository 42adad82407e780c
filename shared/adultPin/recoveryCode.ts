// Crockford's Base32 omits I, L, O and U. Its 32 symbols divide 256, so each random byte maps without bias.
const ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ";

export const RECOVERY_CODE_LENGTH = 12;

/** Formats one symbol per byte in groups of four, such as "7K2M-QX9D-04TB". */
export function formatRecoveryCode(randomBytes: Uint8Array): string {
	const symbols = Array.from(randomBytes, (byte) => ALPHABET.charAt(byte % ALPHABET.length)).join("");
	return symbols.replace(/(.{4})(?=.)/g, "$1-");
}

/** Ignores case and separators, and reads the letters that look like 0 and 1 as those digits. */
export function normaliseRecoveryCode(code: string): string {
	return code
		.toUpperCase()
		.replace(/[^0-9A-Z]/g, "")
		.replaceAll("O", "0")
		.replace(/[IL]/g, "1");
}
