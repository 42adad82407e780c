import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "@/ui/atoms/IconButton";
import { ColourSchemeContext } from "@/ui/theme/theme";
import { styles } from "./ZoomControls.styles";

interface ZoomControlsProps {
	onZoom(factor: number): void;
	onFit(): void;
}

const ZOOM_FACTOR = 1.4;

export function ZoomControls({ onZoom, onFit }: ZoomControlsProps): ReactElement {
	const { t } = useTranslation("workspace");
	return (
		<ColourSchemeContext value="dark">
			<View style={styles.controls}>
				<IconButton
					icon="magnify-minus-outline"
					iconSize={22}
					label={t("canvas.zoomOut")}
					onPress={() => onZoom(1 / ZOOM_FACTOR)}
				/>
				<IconButton
					icon="magnify-plus-outline"
					iconSize={22}
					label={t("canvas.zoomIn")}
					onPress={() => onZoom(ZOOM_FACTOR)}
				/>
				<IconButton icon="fit-to-screen-outline" label={t("canvas.fit")} onPress={onFit} />
			</View>
		</ColourSchemeContext>
	);
}
