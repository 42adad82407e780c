import { createThemedStyles } from "../theme/theme";
import { RADIUS, SPACING } from "../tokens/layout";
import { TEXT_VARIANTS } from "../tokens/typography";

export const useStyles = createThemedStyles((colours) => ({
	container: { gap: 6 },
	field: {
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.sm,
		paddingLeft: SPACING.lg,
		paddingRight: SPACING.xs,
		borderWidth: 1,
		borderRadius: RADIUS.card,
		borderColor: colours.border,
		backgroundColor: colours.surface,
	},
	focused: { borderColor: colours.accentText },
	invalid: { borderColor: colours.danger },
	input: {
		flex: 1,
		minWidth: 0,
		minHeight: 50,
		paddingVertical: SPACING.md,
		paddingLeft: 0,
		paddingRight: SPACING.md,
		outlineStyle: "solid",
		outlineWidth: 0,
		color: colours.text,
		fontFamily: TEXT_VARIANTS.body.fontFamily,
		fontSize: TEXT_VARIANTS.body.fontSize,
	},
	multiline: { minHeight: 120, textAlignVertical: "top" },
}));
