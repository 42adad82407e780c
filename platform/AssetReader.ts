/** Reads files that ship inside the app bundle. `assetId` is the default export of an imported asset. */
export interface AssetReader {
	readBytes(assetId: number): Promise<Uint8Array<ArrayBuffer>>;
}
