import { createThemedStyles } from "../theme/theme";
import { SPACING } from "../tokens/layout";
import { INTERFACE_FONTS } from "../tokens/typography";

export const useStyles = createThemedStyles((colours) => ({
	track: { flexDirection: "row", flexWrap: "wrap", borderRadius: 14, backgroundColor: colours.surfaceRaised },
	segment: {
		flexGrow: 1,
		minHeight: 46,
		justifyContent: "center",
		paddingHorizontal: SPACING.sm,
		borderWidth: 3,
		borderRadius: 14,
		borderColor: colours.surfaceRaised,
	},
	equalWidth: { flexBasis: 0 },
	selected: { backgroundColor: colours.accent },
	label: { fontFamily: INTERFACE_FONTS.regular },
	selectedLabel: { fontFamily: INTERFACE_FONTS.semibold },
}));
