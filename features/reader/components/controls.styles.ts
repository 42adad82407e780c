import { StyleSheet } from "react-native";
import { MAX_CONTENT_WIDTH, SPACING } from "@/ui/tokens/layout";

export const styles = StyleSheet.create({
	row: {
		minHeight: 52,
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.xs,
		paddingHorizontal: SPACING.sm,
		paddingVertical: SPACING.xs,
	},
	centred: { width: "100%", maxWidth: MAX_CONTENT_WIDTH, alignSelf: "center" },
	playbackBar: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
	inline: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
	buttonGroup: { flexDirection: "row" },
	spread: { justifyContent: "space-between" },
	fill: { flex: 1 },
	sideControl: { minWidth: 64 },
	trailing: { alignItems: "flex-end" },
	hint: { flex: 1, paddingHorizontal: SPACING.xs },
});
