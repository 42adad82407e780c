import { CryptoDigestAlgorithm, digestStringAsync, getRandomValues } from "expo-crypto";
import type { Cryptography } from "../Cryptography";

export const cryptography: Cryptography = {
	computeSha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
	getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
};
