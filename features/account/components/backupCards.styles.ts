import { createThemedStyles } from "@/ui/theme/theme";
import { SPACING } from "@/ui/tokens/layout";

export const useStyles = createThemedStyles((colours) => ({
	row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
	listRow: { minHeight: 56, paddingVertical: SPACING.md },
	text: { flex: 1, gap: 2 },
	buttons: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
	button: { flexGrow: 1, flexBasis: 130 },
	footer: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		justifyContent: "space-between",
		columnGap: SPACING.md,
		paddingTop: SPACING.md,
		borderTopWidth: 1,
		borderTopColor: colours.border,
	},
}));
