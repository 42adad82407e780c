import { Asset } from "expo-asset";
import type { AssetReader } from "@/platform/AssetReader";

export const assetReader: AssetReader = {
	readBytes: async (assetId) => {
		const { uri } = Asset.fromModule(assetId);
		const response = await fetch(uri);
		if (!response.ok) throw new Error(`Asset ${uri} returned status ${response.status}`);
		return new Uint8Array(await response.arrayBuffer());
	},
};
