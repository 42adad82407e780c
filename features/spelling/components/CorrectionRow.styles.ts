import { createThemedStyles } from "@/ui/theme/theme";
import { RADIUS, SPACING } from "@/ui/tokens/layout";

const ROW_HEIGHT = 56;

export const useStyles = createThemedStyles((colours) => ({
	row: {
		minHeight: ROW_HEIGHT,
		flexDirection: "row",
		borderRadius: RADIUS.word,
		backgroundColor: colours.surfaceRaised,
	},
	choice: { flex: 1, justifyContent: "center", paddingLeft: SPACING.md, paddingVertical: 6 },
	wordLine: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: SPACING.sm },
	word: { flexShrink: 1, fontSize: 19, lineHeight: 25 },
	speaker: { width: ROW_HEIGHT, alignItems: "center", justifyContent: "center" },
}));
