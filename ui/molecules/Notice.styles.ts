import { createThemedStyles } from "../theme/theme";
import { RADIUS, SPACING } from "../tokens/layout";

export const useStyles = createThemedStyles((colours) => ({
	notice: { flexDirection: "row", gap: SPACING.md },
	error: {
		alignItems: "center",
		padding: SPACING.md,
		borderWidth: 1,
		borderRadius: RADIUS.word,
		borderColor: colours.danger,
		backgroundColor: `${colours.danger}1F`,
	},
	message: { flex: 1 },
}));
