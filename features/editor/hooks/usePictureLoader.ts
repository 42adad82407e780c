import { fromByteArray } from "base64-js";
import { useEffect } from "react";
import { listPictures } from "@/db/repositories/media";
import { usePlatform } from "@/platform/PlatformContext";
import type { AppBridge } from "@/shared/editor/messages";

/** Answers the page's requests for the pictures of one document. */
export function usePictureLoader(bridge: AppBridge, documentId: string): void {
	const { database, fileStore } = usePlatform();
	useEffect(() => {
		async function sendPicture(pictureId: string): Promise<void> {
			const picture = listPictures(database, documentId).find(({ id }) => id === pictureId);
			if (!picture) throw new Error(`documentId ${documentId} has no such picture`);
			const { imagePath, mimeType, width, height, altText } = picture;
			const dataUri = `data:${mimeType};base64,${fromByteArray(await fileStore.readBytes(imagePath))}`;
			bridge.send({ type: "setPicture", pictureId, dataUri, width, height, altText });
		}

		return bridge.subscribe("pictureRequested", ({ pictureId }) =>
			sendPicture(pictureId).catch((error: unknown) =>
				console.warn(`Failed to load pictureId ${pictureId}`, error),
			),
		);
	}, [bridge, database, fileStore, documentId]);
}
