import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import { useWriterFont } from "@/shared/fonts/useWriterFont";
import { useSettings } from "@/shared/settings/useSettings";
import { Icon } from "@/ui/atoms/Icon";
import { IconButton } from "@/ui/atoms/IconButton";
import { Touchable } from "@/ui/atoms/Touchable";
import { ON_TILE_COLOUR } from "@/ui/tokens/colours";
import type { CellCommands } from "../hooks/useCellCommands";
import { useCellPressProps } from "../hooks/useCellPressProps";
import type { MapCell } from "../model/mindMap";
import { CellPicture } from "./CellPicture";
import { CellVoiceNote } from "./CellVoiceNote";
import { styles } from "./OutlineItem.styles";

interface OutlineItemProps {
	cell: MapCell;
	depth: number;
	isSelected: boolean;
	commands: CellCommands;
}

// Deeper rows are not indented further, which keeps a usable line width on a phone.
const INDENT_LEVELS = [1, 2, 3, 4, 5, 6];

export const OutlineItem = memo(function OutlineItem({
	cell,
	depth,
	isSelected,
	commands,
}: OutlineItemProps): ReactElement {
	const { t } = useTranslation(["workspace", "common"]);
	const font = useWriterFont();
	const textColour = useSettings((settings) => settings.textColour);
	const pressProps = useCellPressProps(cell, isSelected, commands);
	const voiceNote = commands.editor.findVoiceNote(cell);
	return (
		<View style={styles.row}>
			{INDENT_LEVELS.slice(0, depth).map((level) => (
				<View key={level} style={[styles.depthGuide, { borderColor: textColour }]} />
			))}
			<View style={[styles.ring, isSelected && { borderColor: textColour }]}>
				<View style={[styles.tile, { backgroundColor: cell.colour }]}>
					<Touchable
						{...pressProps}
						accessibilityHint={t("outline.level", { level: depth + 1 })}
						style={styles.content}
					>
						{cell.imagePath !== null && (
							<View style={styles.thumbnail}>
								<CellPicture imagePath={cell.imagePath} />
							</View>
						)}
						{voiceNote && <CellVoiceNote voiceNote={voiceNote} player={commands.player} />}
						<Text
							maxFontSizeMultiplier={2}
							style={[styles.text, { fontFamily: depth === 0 ? font.boldFamily : font.regularFamily }]}
						>
							{cell.text || t(`cell.kinds.${cell.kind}`)}
						</Text>
						{cell.locked && <Icon name="lock" size={16} colour={ON_TILE_COLOUR} />}
					</Touchable>
					{Boolean(cell.text) && !voiceNote && (
						<IconButton
							icon="volume-high"
							iconSize={20}
							iconColour={ON_TILE_COLOUR}
							label={t("common:hearWord", { word: cell.text })}
							onPress={() => commands.speakCell(cell)}
						/>
					)}
				</View>
			</View>
		</View>
	);
});
