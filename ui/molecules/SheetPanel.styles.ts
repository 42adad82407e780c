import { createThemedStyles } from "../theme/theme";
import { RADIUS, SPACING } from "../tokens/layout";

export const useStyles = createThemedStyles((colours) => ({
	layer: { position: "absolute", top: 0, left: 0, right: 0 },
	scrim: { backgroundColor: colours.scrim },
	sheet: {
		borderTopLeftRadius: RADIUS.sheet,
		borderTopRightRadius: RADIUS.sheet,
		backgroundColor: colours.surface,
		boxShadow: "0 -4px 24px rgba(0, 0, 0, 0.22)",
	},
	handle: {
		width: 38,
		height: 4,
		alignSelf: "center",
		marginTop: SPACING.md,
		marginBottom: SPACING.sm,
		borderRadius: RADIUS.pill,
		opacity: 0.7,
		backgroundColor: colours.textSecondary,
	},
	content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
	header: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
	footer: {
		position: "absolute",
		left: 0,
		right: 0,
		bottom: 0,
		paddingTop: SPACING.md,
		paddingHorizontal: SPACING.lg,
		backgroundColor: colours.surface,
	},
	titles: { flex: 1 },
}));
