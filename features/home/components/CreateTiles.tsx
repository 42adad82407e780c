import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { AppText } from "@/ui/atoms/AppText";
import { Icon } from "@/ui/atoms/Icon";
import { Touchable } from "@/ui/atoms/Touchable";
import { ON_TILE_COLOUR, TILE_COLOURS } from "@/ui/tokens/colours";
import { styles } from "./CreateTiles.styles";

export interface CreateActions {
	onNewDocument(): void;
	onNewWorkspace(): void;
	onNewVocabBar(): void;
	onOpenFile(): void;
}

// Above this system font scale, the tiles stack so that their labels do not break inside a word.
const MAX_SIDE_BY_SIDE_FONT_SCALE = 1.15;

export function CreateTiles({
	onNewDocument,
	onNewWorkspace,
	onNewVocabBar,
	onOpenFile,
}: CreateActions): ReactElement {
	const { t } = useTranslation("home");
	const isSideBySide = useWindowDimensions().fontScale <= MAX_SIDE_BY_SIDE_FONT_SCALE;
	const smallTiles = [
		{ label: t("newWorkspace"), icon: "graph-outline", colour: TILE_COLOURS.purple, onPress: onNewWorkspace },
		{
			label: t("newVocabBar"),
			icon: "view-grid-plus-outline",
			colour: TILE_COLOURS.orange,
			onPress: onNewVocabBar,
		},
		{ label: t("openFile"), icon: "folder-open-outline", colour: TILE_COLOURS.blue, onPress: onOpenFile },
	] as const;
	return (
		<View style={[styles.tiles, isSideBySide && styles.sideBySide]}>
			<Touchable onPress={() => onNewDocument()} style={[styles.mainTile, isSideBySide && styles.mainColumn]}>
				<Icon name="fountain-pen-tip" size={40} colour={ON_TILE_COLOUR} />
				<AppText variant="heading" colour={ON_TILE_COLOUR}>
					{t("newDocument")}
				</AppText>
			</Touchable>
			<View style={[styles.tiles, isSideBySide && styles.sideColumn]}>
				{smallTiles.map(({ label, icon, colour, onPress }) => (
					<Touchable
						key={label}
						onPress={() => onPress()}
						style={[styles.smallTile, { backgroundColor: colour }]}
					>
						<Icon name={icon} size={20} colour={ON_TILE_COLOUR} />
						<AppText variant="label" colour={ON_TILE_COLOUR} style={styles.smallLabel}>
							{label}
						</AppText>
					</Touchable>
				))}
			</View>
		</View>
	);
}
