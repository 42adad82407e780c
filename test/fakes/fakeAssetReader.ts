import { readFileSync } from "node:fs";

/** Serves the real language data. Other assets have a numeric ID under Jest, and are empty. */
export const fakeAssetReader = {
	readBytes: async (assetId) => new Uint8Array(typeof assetId === "string" ? readFileSync(assetId) : []),
};
