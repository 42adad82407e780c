import { Image } from "expo-image";
import type { ReactElement } from "react";
import { useImageUri } from "../hooks/useImageUri";
import { styles } from "./CellPicture.styles";

/** Fills its parent. Decorative: the cell carries the label. */
export function CellPicture({ imagePath }: { imagePath: string }): ReactElement {
	const uri = useImageUri(imagePath);
	return (
		<Image
			source={uri}
			alt=""
			contentFit="contain"
			cachePolicy="memory"
			draggable={false}
			style={styles.image}
		/>
	);
}
