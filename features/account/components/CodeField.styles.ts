import { createThemedStyles } from "@/ui/theme/theme";
import { RADIUS, SPACING } from "@/ui/tokens/layout";

export const useStyles = createThemedStyles((colours) => ({
	container: { gap: SPACING.sm },
	boxes: { flexDirection: "row", gap: SPACING.sm },
	box: {
		flex: 1,
		minHeight: 60,
		alignItems: "center",
		justifyContent: "center",
		borderWidth: 1,
		borderRadius: RADIUS.card,
		borderColor: colours.border,
		backgroundColor: colours.surface,
	},
	activeBox: { borderWidth: 2, borderColor: colours.accentText },
	invalidBox: { borderColor: colours.danger },
	// iOS delivers no touch to a view whose opacity is below 0.01.
	input: { position: "absolute", width: "100%", height: "100%", opacity: 0.02, color: "transparent" },
}));
