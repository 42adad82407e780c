import { createThemedStyles } from "@/ui/theme/theme";
import { FLOATING_SHADOW, RADIUS, SPACING } from "@/ui/tokens/layout";

export const useStyles = createThemedStyles((colours) => ({
	frame: {
		flex: 1,
		overflow: "hidden",
		borderWidth: 1,
		borderRadius: RADIUS.card,
		borderColor: colours.border,
		backgroundColor: colours.border,
	},
	cover: { position: "absolute", inset: 0, backgroundColor: colours.surface },
	failure: { flexGrow: 1, paddingHorizontal: SPACING.lg },
	noTextNotice: {
		position: "absolute",
		bottom: SPACING.sm,
		alignSelf: "center",
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.sm,
		paddingVertical: SPACING.sm,
		paddingHorizontal: SPACING.md,
		borderRadius: RADIUS.pill,
		backgroundColor: colours.surfaceRaised,
		boxShadow: FLOATING_SHADOW,
		pointerEvents: "none",
	},
}));
