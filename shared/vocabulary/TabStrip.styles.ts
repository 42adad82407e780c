import { WORD_GRID_GAP } from "@/ui/molecules/wordLayout";
import { createThemedStyles } from "@/ui/theme/theme";
import { MIN_TARGET_SIZE, RADIUS, SPACING } from "@/ui/tokens/layout";
import { INTERFACE_FONTS } from "@/ui/tokens/typography";

export const useStyles = createThemedStyles((colours) => ({
	strip: { flexGrow: 0, flexShrink: 0 },
	content: { gap: WORD_GRID_GAP },
	tab: {
		minWidth: MIN_TARGET_SIZE,
		minHeight: MIN_TARGET_SIZE,
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: SPACING.sm,
		paddingHorizontal: 14,
		borderRadius: RADIUS.word,
		backgroundColor: colours.surfaceRaised,
	},
	dot: { width: 9, height: 9, borderRadius: RADIUS.pill },
	name: { fontFamily: INTERFACE_FONTS.regular, fontSize: 15 },
	selectedName: { fontFamily: INTERFACE_FONTS.semibold, fontSize: 15 },
}));
