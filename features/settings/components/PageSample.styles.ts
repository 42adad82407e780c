import { createThemedStyles } from "@/ui/theme/theme";
import { RADIUS, SPACING } from "@/ui/tokens/layout";

export const useStyles = createThemedStyles((colours) => ({
	page: {
		flexGrow: 0,
		flexShrink: 0,
		borderWidth: 1,
		borderRadius: RADIUS.word,
		borderColor: colours.border,
	},
	pinned: {
		height: "24%",
		marginHorizontal: SPACING.lg,
		marginBottom: SPACING.md,
		borderRadius: RADIUS.card,
	},
	content: {
		flexGrow: 1,
		justifyContent: "center",
		paddingHorizontal: SPACING.lg,
		paddingVertical: SPACING.md,
	},
}));
