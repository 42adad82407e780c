import type { EncodedImage, ImagePicker, ImageSource } from "@/platform/ImagePicker";
import type { PlatformServices } from "@/platform/PlatformServices";

type PickerServices = Pick<PlatformServices, "imagePicker" | "keyValueStore">;

export interface PictureTarget {
	profileId: string;
	/** Null for a workspace without cells, which may have no row to reopen. */
	workspaceId: string | null;
	parentCellId: string | null;
}

const PENDING_TARGET_KEY = "workspace.pendingPictureTarget";

/** Android may destroy the app while the camera is open, so `target` is stored until the picker returns. */
export async function pickPicture(
	{ imagePicker, keyValueStore }: PickerServices,
	source: ImageSource,
	target: PictureTarget,
): ReturnType<ImagePicker["pickImage"]> {
	keyValueStore.set(PENDING_TARGET_KEY, JSON.stringify(target));
	try {
		return await imagePicker.pickImage(source);
	} finally {
		keyValueStore.remove(PENDING_TARGET_KEY);
	}
}

/** Returns the picture that was being picked for this workspace when the app was destroyed, if any. */
export async function recoverPicture(
	{ imagePicker, keyValueStore }: PickerServices,
	{ profileId, workspaceId }: Omit<PictureTarget, "parentCellId">,
): Promise<{ image: EncodedImage; parentCellId: string | null } | null> {
	const target: PictureTarget | null = JSON.parse(keyValueStore.getString(PENDING_TARGET_KEY) ?? "null");
	if (target?.profileId !== profileId || target.workspaceId !== workspaceId) return null;
	keyValueStore.remove(PENDING_TARGET_KEY);
	const image = await imagePicker.recoverImage();
	return image && { image, parentCellId: target.parentCellId };
}
