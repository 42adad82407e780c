import { createThemedStyles } from "../theme/theme";
import { RADIUS } from "../tokens/layout";

export const useStyles = createThemedStyles((colours) => ({
	track: {
		height: 6,
		alignSelf: "stretch",
		overflow: "hidden",
		borderRadius: RADIUS.pill,
		backgroundColor: colours.border,
	},
	fill: { height: "100%", borderRadius: RADIUS.pill, backgroundColor: colours.accentText },
}));
