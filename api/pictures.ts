import { ApiError } from "./ApiError";
import { type ApiClient, parseResponse } from "./client";
import { type PictureResult, pictureResultSchema } from "./contract/pictures";

const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47];

export async function searchPictures(
	client: ApiClient,
	query: string,
	signal?: AbortSignal,
): Promise<PictureResult[]> {
	const response = await client.get("/pictures", { params: { q: query }, signal });
	return parseResponse(pictureResultSchema.array(), response);
}

/** Returns the picture's PNG bytes. */
export async function downloadPicture(client: ApiClient, picture: PictureResult): Promise<Uint8Array> {
	const response = await client.get<ArrayBuffer>(picture.url, { responseType: "arraybuffer" });
	const bytes = new Uint8Array(response.data);
	if (PNG_SIGNATURE.some((byte, index) => bytes[index] !== byte))
		throw new ApiError("invalidResponse", `${picture.url} did not return a PNG`);
	return bytes;
}
