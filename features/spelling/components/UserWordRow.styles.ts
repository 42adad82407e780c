import { createThemedStyles } from "@/ui/theme/theme";
import { RADIUS, SPACING } from "@/ui/tokens/layout";

export const useStyles = createThemedStyles((colours) => ({
	row: {
		flexDirection: "row",
		alignItems: "center",
		padding: SPACING.xs,
		paddingLeft: SPACING.lg,
		borderRadius: RADIUS.card,
		backgroundColor: colours.surface,
	},
	word: { flex: 1, minWidth: 0, fontSize: 19, lineHeight: 26 },
}));
