import { createHash } from "node:crypto";

/** Returns the digest in hexadecimal. */
export function hashSha256(data: string | Buffer): string {
	return createHash("sha256").update(data).digest("hex");
}
