import { WORD_GRID_GAP } from "@/ui/molecules/wordLayout";
import { createThemedStyles } from "@/ui/theme/theme";
import { SPACING } from "@/ui/tokens/layout";

export const useStyles = createThemedStyles((colours) => ({
	entries: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: WORD_GRID_GAP },
	entry: {
		maxWidth: "100%",
		paddingHorizontal: 10,
		paddingVertical: SPACING.xs,
		borderRadius: SPACING.sm,
		backgroundColor: colours.surfaceRaised,
	},
}));
