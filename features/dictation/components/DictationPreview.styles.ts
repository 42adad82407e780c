import { createThemedStyles } from "@/ui/theme/theme";
import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from "@/ui/tokens/layout";

export const useStyles = createThemedStyles((colours) => ({
	container: {
		width: "100%",
		maxWidth: MAX_CONTENT_WIDTH,
		alignSelf: "center",
		padding: SPACING.sm,
		paddingBottom: SPACING.xs,
	},
	panel: {
		minHeight: 76,
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.md,
		paddingVertical: SPACING.sm,
		paddingLeft: SPACING.lg,
		paddingRight: SPACING.md,
		borderWidth: 1,
		borderRadius: RADIUS.card,
		borderColor: colours.accentText,
		backgroundColor: colours.surface,
	},
	texts: { flex: 1 },
}));
