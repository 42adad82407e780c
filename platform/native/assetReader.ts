import { Asset } from "expo-asset";
import { File } from "expo-file-system";
import type { AssetReader } from "../AssetReader";

export const assetReader: AssetReader = {
	async readBytes(assetId: number): Promise<Uint8Array<ArrayBuffer>> {
		// In an Android release, downloadAsync copies the resource into the cache directory.
		const asset = await Asset.fromModule(assetId).downloadAsync();
		if (!asset.localUri) throw new Error(`Asset ${asset.name}.${asset.type} has no localUri after download`);
		return new File(asset.localUri).bytes();
	},
};
