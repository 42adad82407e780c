import { createThemedStyles } from "@/ui/theme/theme";
import { RADIUS, SPACING } from "@/ui/tokens/layout";

export const useStyles = createThemedStyles((colours) => ({
	row: { flex: 1, flexDirection: "row", flexWrap: "wrap", alignContent: "stretch", gap: SPACING.xs },
	button: {
		flexGrow: 1,
		flexBasis: 0,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: RADIUS.word,
		backgroundColor: colours.surfaceRaised,
	},
	halfWidth: { flexBasis: "45%" },
}));
