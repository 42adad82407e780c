import type { ItemType } from "@/db/repositories/items";
import { truncateText } from "../text/truncateText";

export const MAX_TITLE_LENGTHS: Record<ItemType, number> = {
	document: 120,
	workspace: 120,
	vocabBar: 60,
	worksheet: 120,
};

/** Appends `suffix`, shortening `title` so that the result stays within the type's limit. */
export function appendTitleSuffix(title: string, suffix: string, type: ItemType): string {
	return `${truncateText(title, MAX_TITLE_LENGTHS[type] - suffix.length - 1)} ${suffix}`;
}
