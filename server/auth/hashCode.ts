import { type ScryptOptions, scrypt } from "node:crypto";
import { promisify } from "node:util";

const HASH_BYTES = 32;
/** Trying all million codes costs CPU hours, and a code lasts minutes. */
const SCRYPT_OPTIONS = { cost: 4096 };

const deriveKey = promisify<string, Buffer, number, ScryptOptions, Buffer>(scrypt);

let queueTail: Promise<unknown> = Promise.resolve();

/**
 * Hashes one code at a time. A burst of sign-ins would otherwise fill Node's thread pool,
 * and new PostgreSQL connections, which authenticate on that pool, would time out.
 */
export function hashCode(code: string, salt: Buffer): Promise<Buffer> {
	const hash = queueTail.then(() => deriveKey(code, salt, HASH_BYTES, SCRYPT_OPTIONS));
	queueTail = Promise.allSettled([hash]);
	return hash;
}
