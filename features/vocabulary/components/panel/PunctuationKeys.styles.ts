import { WORD_GRID_GAP } from "@/ui/molecules/wordLayout";
import { createThemedStyles } from "@/ui/theme/theme";
import { MIN_TARGET_SIZE, RADIUS, SPACING } from "@/ui/tokens/layout";

export const useStyles = createThemedStyles((colours) => ({
	row: { flexDirection: "row", gap: WORD_GRID_GAP, paddingHorizontal: SPACING.sm },
	key: {
		flexGrow: 1,
		width: MIN_TARGET_SIZE,
		minHeight: MIN_TARGET_SIZE,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: RADIUS.word,
		backgroundColor: colours.surfaceRaised,
	},
}));
