import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import {
	getPendingResultAsync,
	type ImagePickerAsset,
	launchCameraAsync,
	launchImageLibraryAsync,
	requestCameraPermissionsAsync,
} from "expo-image-picker";
import { type EncodedImage, type ImagePicker, JPEG_QUALITY, limitImageSize } from "../ImagePicker";

/** Also converts HEIC. A PNG stays one, because JPEG would turn its transparent areas black. */
async function encodeAsset(asset: ImagePickerAsset): Promise<EncodedImage> {
	const format = asset.mimeType === "image/png" ? SaveFormat.PNG : SaveFormat.JPEG;
	const context = ImageManipulator.manipulate(asset.uri);
	// The picker can report a size of 0, so the size comes from the decoded, upright image.
	const original = await context.renderAsync();
	const resized = await context.resize(limitImageSize(original)).renderAsync();
	const { uri, width, height } = await resized.saveAsync({ format, compress: JPEG_QUALITY });
	for (const nativeObject of [context, original, resized]) nativeObject.release();
	const bytes = await new File(uri).bytes();
	new File(uri).delete();
	return { bytes, format, aspectRatio: width / height };
}

export const imagePicker: ImagePicker = {
	pickImage: async (source) => {
		// The system's photo picker needs no permission.
		if (source === "camera" && !(await requestCameraPermissionsAsync()).granted) return "denied";
		const launchPicker = source === "camera" ? launchCameraAsync : launchImageLibraryAsync;
		const asset = (await launchPicker({ mediaTypes: "images" })).assets?.[0];
		return asset ? encodeAsset(asset) : "cancelled";
	},
	recoverImage: async () => {
		const result = await getPendingResultAsync();
		const asset = result && "assets" in result ? result.assets?.[0] : undefined;
		return asset ? encodeAsset(asset) : null;
	},
};
