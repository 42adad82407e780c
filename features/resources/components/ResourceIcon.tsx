import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ReactElement } from "react";
import { Icon, type IconName } from "@/ui/atoms/Icon";
import { ON_TILE_COLOUR } from "@/ui/tokens/colours";

function isIconName(name: string): name is IconName {
	return Object.hasOwn(MaterialCommunityIcons.glyphMap, name);
}

/** A library item's icon. The catalogue may name one that this version of the icon font lacks. */
export function ResourceIcon({ name, size }: { name: string; size: number }): ReactElement {
	return <Icon name={isIconName(name) ? name : "book-open-variant"} size={size} colour={ON_TILE_COLOUR} />;
}
