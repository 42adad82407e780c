import { createThemedStyles } from "@/ui/theme/theme";
import { RADIUS, SPACING } from "@/ui/tokens/layout";

export const useStyles = createThemedStyles((colours) => ({
	grid: { flexDirection: "row", flexWrap: "wrap", margin: -SPACING.xs },
	result: { width: "33.33%", gap: SPACING.xs, padding: SPACING.xs },
	frame: {
		aspectRatio: 1,
		justifyContent: "center",
		padding: SPACING.sm,
		borderWidth: 1,
		borderRadius: RADIUS.card,
		borderColor: colours.border,
		// White, as the pictures' own background is.
		backgroundColor: "#FFFFFF",
	},
	image: { flex: 1 },
}));
