import { createHash, randomBytes } from "node:crypto";

export const nodeCryptography = {
	computeSha256: async (text) => createHash("sha256").update(text).digest("hex"),
	getRandomBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)),
};
