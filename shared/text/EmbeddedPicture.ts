import type { Picture } from "@/db/schema/media";

/** A picture with its bytes in memory. `id` is the `pictureId` of its nodes. */
export interface EmbeddedPicture extends Omit<Picture, "documentId" | "imagePath"> {
	bytes: Uint8Array;
}
