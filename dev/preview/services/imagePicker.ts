import {
	type EncodedImage,
	type ImagePicker,
	type ImageSource,
	JPEG_QUALITY,
	limitImageSize,
} from "@/platform/ImagePicker";

function chooseImageFile(source: ImageSource): Promise<File | undefined> {
	const input = Object.assign(document.createElement("input"), { type: "file", accept: "image/*" });
	if (source === "camera") input.capture = "environment";
	return new Promise((resolve) => {
		input.onchange = () => resolve(input.files?.[0]);
		input.oncancel = () => resolve(undefined);
		input.click();
	});
}

async function encodeFile(file: File): Promise<EncodedImage> {
	const format = file.type === "image/png" ? "png" : "jpeg";
	const bitmap = await createImageBitmap(file);
	const { width, height } = limitImageSize(bitmap);
	const canvas = new OffscreenCanvas(width, height);
	canvas.getContext("2d")?.drawImage(bitmap, 0, 0, width, height);
	const blob = await canvas.convertToBlob({ type: `image/${format}`, quality: JPEG_QUALITY });
	return { bytes: new Uint8Array(await blob.arrayBuffer()), format, aspectRatio: width / height };
}

export const imagePicker: ImagePicker = {
	pickImage: async (source) => {
		if (source === "camera" && (await navigator.permissions.query({ name: "camera" })).state === "denied")
			return "denied";
		const file = await chooseImageFile(source);
		return file ? encodeFile(file) : "cancelled";
	},
	recoverImage: async () => null,
};
