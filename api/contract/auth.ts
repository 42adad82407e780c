import { z } from "zod";

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;

/** Whitespace, and the invisible format characters that arrive with pasted text. */
const BLANK_CHARACTERS = /[\s\u200B-\u200F\u202A-\u202E\u2060]/g;

/** Parses to the address's canonical form: lower case, without spaces. */
export const emailSchema = z
	.string()
	.overwrite((email) => email.replace(BLANK_CHARACTERS, "").toLowerCase())
	.max(254)
	.pipe(z.email());

/** Parses "123 456" and "123-456" to "123456". */
export const signInCodeSchema = z
	.string()
	.overwrite((code) => code.replace(BLANK_CHARACTERS, "").replace("-", ""))
	.regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`));

export const codeRequestSchema = z.object({ email: emailSchema });
export const codeVerificationSchema = z.object({ email: emailSchema, code: signInCodeSchema });
export const sessionSchema = z.object({ token: z.string().min(1) });
