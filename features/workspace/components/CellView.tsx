import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import Animated, { type SharedValue, useAnimatedStyle } from "react-native-reanimated";
import { useWriterFont } from "@/shared/fonts/useWriterFont";
import { useSettings } from "@/shared/settings/useSettings";
import { getCellTextStyle } from "@/shared/workspace/cellAppearance";
import { Icon } from "@/ui/atoms/Icon";
import { Touchable } from "@/ui/atoms/Touchable";
import { DARK_COLOURS } from "@/ui/tokens/colours";
import type { CellCommands } from "../hooks/useCellCommands";
import { useCellPressProps } from "../hooks/useCellPressProps";
import type { CellLayouts } from "../model/cellDrag";
import type { MapCell } from "../model/mindMap";
import { CANVAS_EXTENT } from "../model/placement";
import { CellPicture } from "./CellPicture";
import { styles } from "./CellView.styles";
import { CellVoiceNote } from "./CellVoiceNote";

interface CellViewProps {
	cell: MapCell;
	isMainIdea: boolean;
	isSelected: boolean;
	layouts: SharedValue<CellLayouts>;
	commands: CellCommands;
}

export const CellView = memo(function CellView({
	cell,
	isMainIdea,
	isSelected,
	layouts,
	commands,
}: CellViewProps): ReactElement {
	const { t } = useTranslation("workspace");
	const font = useWriterFont();
	const textColour = useSettings((settings) => settings.textColour);
	const pressProps = useCellPressProps(cell, isSelected, commands);
	const voiceNote = commands.editor.findVoiceNote(cell);
	// Flat numbers, unlike a transform array, compare equal, so Reanimated updates only the cell that moved.
	const frameStyle = useAnimatedStyle(() => {
		const { x, y, w, h } = layouts.get()[cell.id] ?? cell;
		return { left: CANVAS_EXTENT + x, top: CANVAS_EXTENT + y, width: w, height: h };
	}, [layouts, cell]);

	return (
		<Animated.View style={[styles.frame, frameStyle]}>
			{isSelected && <View style={[styles.selectionRing, { borderColor: textColour }]} />}
			<Touchable {...pressProps} style={[styles.cell, { backgroundColor: cell.colour }]}>
				{cell.imagePath !== null && <CellPicture imagePath={cell.imagePath} />}
				{voiceNote && <CellVoiceNote voiceNote={voiceNote} player={commands.player} />}
				{(cell.kind === "text" || Boolean(cell.text)) && (
					<Text
						allowFontScaling={false}
						style={[getCellTextStyle(font, isMainIdea), styles.text, !cell.text && styles.placeholder]}
					>
						{cell.text || t("cell.kinds.text")}
					</Text>
				)}
			</Touchable>
			{cell.locked && (
				<View style={styles.lockBadge}>
					<Icon name="lock" size={12} colour={DARK_COLOURS.text} />
				</View>
			)}
		</Animated.View>
	);
});
