import { createThemedStyles } from "../theme/theme";
import { MIN_TARGET_SIZE, RADIUS } from "../tokens/layout";

export const useStyles = createThemedStyles((colours) => ({
	button: {
		flexGrow: 1,
		flexShrink: 1,
		minWidth: MIN_TARGET_SIZE,
		maxWidth: 96,
		alignItems: "center",
		gap: 2,
		paddingVertical: 5,
	},
	pill: {
		width: 46,
		height: 30,
		alignItems: "center",
		justifyContent: "center",
		overflow: "hidden",
		borderRadius: RADIUS.pill,
	},
	activePill: { backgroundColor: colours.accent },
}));
