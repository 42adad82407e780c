import { createThemedStyles } from "@/ui/theme/theme";
import { RADIUS, SPACING } from "@/ui/tokens/layout";

export const useStyles = createThemedStyles((colours) => ({
	card: {
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.md,
		padding: SPACING.md,
		borderRadius: RADIUS.card,
		backgroundColor: colours.surfaceRaised,
	},
	labels: { flex: 1 },
}));
