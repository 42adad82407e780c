import { WORD_FONT_SIZE } from "@/ui/molecules/wordLayout";
import { createThemedStyles } from "@/ui/theme/theme";
import { RADIUS, SPACING } from "@/ui/tokens/layout";

const ROW_HEIGHT = 54;

export const useStyles = createThemedStyles((colours) => ({
	row: {
		flexDirection: "row",
		alignItems: "center",
		paddingRight: 2,
		borderRadius: RADIUS.card,
		backgroundColor: colours.surface,
	},
	divider: { position: "absolute", top: 0, left: 14, right: 14, height: 1, backgroundColor: colours.border },
	handle: { width: 50, height: ROW_HEIGHT, alignItems: "center", justifyContent: "center" },
	text: { flex: 1, minHeight: ROW_HEIGHT, justifyContent: "center", paddingVertical: SPACING.xs },
	word: { fontSize: WORD_FONT_SIZE, lineHeight: 24 },
}));
