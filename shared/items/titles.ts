import type { ItemType } from "@/db/repositories/items";

export const MAX_TITLE_LENGTHS: Record<ItemType, number> = {
	document: 120,
	workspace: 120,
	vocabBar: 60,
	worksheet: 120,
};

/** Shortens `text` to `maxLength` UTF-16 units without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
	return text
		.slice(0, maxLength)
		.replace(/[\uD800-\uDBFF]$/, "")
		.trimEnd();
}

/** Appends `suffix`, shortening `title` so that the result stays within the type's limit. */
export function appendTitleSuffix(title: string, suffix: string, type: ItemType): string {
	return `${truncateText(title, MAX_TITLE_LENGTHS[type] - suffix.length - 1)} ${suffix}`;
}
