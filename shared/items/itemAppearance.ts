import type { ItemSummary, ItemType } from "@/db/repositories/items";
import type { IconName } from "@/ui/atoms/Icon";
import { TILE_COLOURS } from "@/ui/tokens/colours";

interface ItemAppearance {
	icon: IconName;
	colour: string;
}

export const ITEM_APPEARANCES: Record<ItemType, ItemAppearance> = {
	document: { icon: "text-box-outline", colour: TILE_COLOURS.lime },
	workspace: { icon: "graph-outline", colour: TILE_COLOURS.purple },
	vocabBar: { icon: "view-grid-outline", colour: TILE_COLOURS.orange },
	worksheet: { icon: "file-pdf-box", colour: TILE_COLOURS.blue },
};

export function getItemAppearance(item: ItemSummary): ItemAppearance {
	if (item.type === "document" && item.examSessionId !== null)
		return { icon: "school-outline", colour: TILE_COLOURS.yellow };
	if (item.type === "worksheet" && item.format === "docx")
		return { icon: "file-word-box", colour: TILE_COLOURS.blue };
	return ITEM_APPEARANCES[item.type];
}
