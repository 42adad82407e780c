import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { useAllowedTools } from "@/shared/tools/AllowedToolsContext";
import { AppText } from "@/ui/atoms/AppText";
import { Icon } from "@/ui/atoms/Icon";
import { Touchable } from "@/ui/atoms/Touchable";
import { useStyles } from "./FileActionTiles.styles";

const TILES = [
	{ action: "save", icon: "content-save-outline" },
	{ action: "saveAs", icon: "file-export-outline" },
	{ action: "share", icon: "share-variant-outline" },
	{ action: "print", icon: "printer-outline" },
] as const;

export type FileAction = (typeof TILES)[number]["action"];

// Above this system font scale, the tiles take two rows so that their labels do not break inside a word.
const MAX_SINGLE_ROW_FONT_SCALE = 1.3;

interface FileActionTilesProps {
	/** Omits Save. */
	isReadOnly?: boolean;
	onPress(action: FileAction): void;
}

export function FileActionTiles({ isReadOnly, onPress }: FileActionTilesProps): ReactElement | null {
	const { t } = useTranslation("files");
	const styles = useStyles();
	const hasTwoRows = useWindowDimensions().fontScale > MAX_SINGLE_ROW_FONT_SCALE;
	if (!useAllowedTools().isUnrestricted) return null;
	const tiles = TILES.filter(({ action }) => !isReadOnly || action !== "save");
	return (
		<View style={styles.tiles}>
			{tiles.map(({ action, icon }) => (
				<Touchable
					key={action}
					aria-label={t(`actions.${action}`)}
					onPress={() => onPress(action)}
					style={[styles.tile, hasTwoRows && styles.halfWidth]}
				>
					<Icon name={icon} />
					<AppText variant="caption" isCentred>
						{t(`actions.${action}`)}
					</AppText>
				</Touchable>
			))}
		</View>
	);
}
