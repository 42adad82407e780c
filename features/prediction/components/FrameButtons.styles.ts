import { createThemedStyles } from "@/ui/theme/theme";
import { RADIUS, SPACING } from "@/ui/tokens/layout";

export const useStyles = createThemedStyles((colours) => ({
	row: { flex: 1, flexDirection: "row", gap: SPACING.xs },
	button: {
		flex: 1,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: RADIUS.word,
		backgroundColor: colours.surfaceRaised,
	},
}));
