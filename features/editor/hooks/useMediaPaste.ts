import { useEffect } from "react";
import { usePlatform } from "@/platform/PlatformContext";
import type { AppBridge, MediaCopy } from "@/shared/editor/messages";
import { copyMedia } from "../services/copyMedia";
import type { DocumentDraft } from "../services/DocumentDraft";

/** Copies the pictures and voice notes that a paste brings from another document, then lets the paste finish. */
export function useMediaPaste(bridge: AppBridge, draft: DocumentDraft): void {
	const services = usePlatform();
	useEffect(() => {
		async function createCopy(sourceId: string): Promise<MediaCopy> {
			const { profileId, id } = draft.detailsStore.getState();
			try {
				draft.ensureStored();
				return { sourceId, copyId: await copyMedia(services, profileId, id, sourceId) };
			} catch (error) {
				console.warn(`Failed to copy media with sourceId ${sourceId}`, error);
				return { sourceId, copyId: null };
			}
		}

		return bridge.subscribe("mediaCopyRequested", async ({ html, mediaIds }) => {
			const copies = await Promise.all([...new Set(mediaIds)].map(createCopy));
			bridge.send({ type: "pasteWithMedia", html, copies });
		});
	}, [bridge, services, draft]);
}
