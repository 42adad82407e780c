import { StyleSheet } from "react-native";
import { WORD_GRID_GAP } from "@/ui/molecules/wordLayout";
import { MIN_TARGET_SIZE, SPACING } from "@/ui/tokens/layout";

export const styles = StyleSheet.create({
	content: { flex: 1, gap: WORD_GRID_GAP, paddingVertical: WORD_GRID_GAP },
	header: { flexDirection: "row", alignItems: "center", paddingHorizontal: SPACING.sm },
	switcher: {
		minHeight: MIN_TARGET_SIZE,
		flexShrink: 1,
		flexDirection: "row",
		alignItems: "center",
		gap: 2,
		marginRight: "auto",
		paddingLeft: SPACING.sm,
	},
	compactSwitcher: { maxWidth: "17%" },
	title: { flexShrink: 1 },
	headerTabs: { flexGrow: 1, flexBasis: 0 },
	words: { flexGrow: 1, paddingHorizontal: SPACING.sm },
	emptyTab: { flex: 1, alignItems: "center", justifyContent: "center" },
});
