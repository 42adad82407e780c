import type { ReactElement } from "react";
import { View } from "react-native";
import { ON_TILE_COLOUR } from "../tokens/colours";
import { Icon, type IconName } from "./Icon";
import { styles } from "./IconTile.styles";

interface IconTileProps {
	icon: IconName;
	/** One of `TILE_COLOURS`. */
	colour: string;
	size?: number;
}

export function IconTile({ icon, colour, size = 44 }: IconTileProps): ReactElement {
	return (
		<View
			style={[styles.tile, { width: size, height: size, borderRadius: size * 0.28, backgroundColor: colour }]}
		>
			<Icon name={icon} size={size * 0.54} colour={ON_TILE_COLOUR} />
		</View>
	);
}
