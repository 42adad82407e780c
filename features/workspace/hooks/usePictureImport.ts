import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import type { EncodedImage, ImageSource } from "@/platform/ImagePicker";
import { usePlatform } from "@/platform/PlatformContext";
import { useProfileId } from "@/shared/profiles/ProfileProvider";
import { showToast } from "@/ui/molecules/ToastHost";
import { type PictureTarget, pickPicture, recoverPicture } from "../services/pickPicture";
import type { OpenWorkspace } from "./useWorkspace";

interface PictureImport {
	isCameraDenied: boolean;
	dismissDenial(): void;
	/** Rejects when the image cannot be stored. */
	addPicture(image: EncodedImage, caption?: string): Promise<void>;
	importPhoto(source: ImageSource): Promise<void>;
}

export function usePictureImport({ editor, storage }: OpenWorkspace): PictureImport {
	const { t } = useTranslation("workspace");
	const services = usePlatform();
	const profileId = useProfileId();
	const [isCameraDenied, setIsCameraDenied] = useState(false);

	function getTarget(): PictureTarget {
		const { map, selectedCellId } = editor.store.getState();
		return {
			profileId,
			workspaceId: map.cells.length > 0 ? editor.workspaceId : null,
			parentCellId: selectedCellId,
		};
	}

	async function addPicture(image: EncodedImage, caption?: string): Promise<void> {
		const imagePath = await storage.storeImage(image);
		editor.addMediaCell({
			kind: "picture",
			imagePath,
			imageAspectRatio: image.aspectRatio,
			text: caption ?? null,
		});
	}

	function reportFailure(error: unknown): void {
		console.warn("Failed to import a photo", error);
		showToast({ message: t("pictures.failed"), tone: "error" });
	}

	async function importPhoto(source: ImageSource): Promise<void> {
		const result = await pickPicture(services, source, getTarget());
		setIsCameraDenied(result === "denied");
		if (result !== "denied" && result !== "cancelled") await addPicture(result);
	}

	async function importRecoveredPhoto(): Promise<void> {
		const recovered = await recoverPicture(services, getTarget());
		if (!recovered) return;
		editor.selectCell(recovered.parentCellId);
		await addPicture(recovered.image);
	}

	const handleMount = useEffectEvent(() => void importRecoveredPhoto().catch(reportFailure));
	useEffect(() => handleMount(), []);

	return {
		isCameraDenied,
		dismissDenial: () => setIsCameraDenied(false),
		addPicture,
		importPhoto: (source) => importPhoto(source).catch(reportFailure),
	};
}
