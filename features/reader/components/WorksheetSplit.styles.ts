import { createThemedStyles } from "@/ui/theme/theme";
import { MIN_TARGET_SIZE, RADIUS, SPACING } from "@/ui/tokens/layout";

const PANE_GAP = SPACING.lg;
const VERTICAL_DIVIDER_HEIGHT = 88;

export const useStyles = createThemedStyles((colours) => ({
	fill: { flex: 1 },
	row: { flexDirection: "row" },
	sidePane: { marginRight: PANE_GAP },
	topPane: { overflow: "hidden" },
	gapBelow: { paddingBottom: SPACING.xs },
	// `display: "none"` would destroy the native WebView.
	hidden: { position: "absolute", inset: 0, opacity: 0, pointerEvents: "none" },
	divider: { minHeight: MIN_TARGET_SIZE, alignItems: "center", justifyContent: "center" },
	// It overlaps both panes, so that it is a full-size target in a narrow gap.
	verticalDivider: {
		position: "absolute",
		top: "50%",
		width: MIN_TARGET_SIZE,
		height: VERTICAL_DIVIDER_HEIGHT,
		marginTop: -VERTICAL_DIVIDER_HEIGHT / 2,
		marginLeft: (PANE_GAP - MIN_TARGET_SIZE) / 2,
	},
	grip: { width: 36, height: 5, borderRadius: RADIUS.pill, backgroundColor: colours.textSecondary },
	verticalGrip: { width: 5, height: 40 },
}));
