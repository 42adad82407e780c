export type ImageSource = "camera" | "library";

/** The longer side of a picked image is scaled down to this many pixels. */
const MAX_IMAGE_SIDE = 1280;

export const JPEG_QUALITY = 0.8;

interface ImageSize {
	width: number;
	height: number;
}

export interface EncodedImage {
	bytes: Uint8Array;
	format: "jpeg" | "png";
	/** Width divided by height. */
	aspectRatio: number;
}

/** Images are scaled down and re-encoded from their pixels, which drops location data and all other metadata. */
export interface ImagePicker {
	pickImage(source: ImageSource): Promise<EncodedImage | "cancelled" | "denied">;
	/** Returns, once, the image that was picked after Android destroyed the app's activity. */
	recoverImage(): Promise<EncodedImage | null>;
}

export function limitImageSize({ width, height }: ImageSize): ImageSize {
	const scale = Math.min(1, MAX_IMAGE_SIDE / Math.max(width, height));
	return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
