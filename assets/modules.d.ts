// Metro turns an imported asset into a module ID that expo-asset resolves.
declare module "*.ttf" {
	const assetId: number;
	export default assetId;
}

declare module "*.otf" {
	const assetId: number;
	export default assetId;
}

declare module "*.bin" {
	const assetId: number;
	export default assetId;
}

declare module "*.html" {
	const assetId: number;
	export default assetId;
}
