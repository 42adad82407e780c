import { StyleSheet } from "react-native";
import { MIN_TARGET_SIZE, RADIUS, SPACING } from "../tokens/layout";
import { WORD_FONT_SIZE, WORD_LINE_HEIGHT } from "./wordLayout";

export const styles = StyleSheet.create({
	tile: { minHeight: MIN_TARGET_SIZE, flexDirection: "row", borderRadius: RADIUS.word },
	word: {
		flexGrow: 1,
		flexShrink: 1,
		minWidth: MIN_TARGET_SIZE,
		justifyContent: "center",
		paddingLeft: SPACING.md,
		paddingVertical: 1,
	},
	wordWithoutSpeaker: { paddingRight: SPACING.md },
	text: { fontSize: WORD_FONT_SIZE, lineHeight: WORD_LINE_HEIGHT },
	speaker: { width: MIN_TARGET_SIZE, alignItems: "center", justifyContent: "center" },
});
