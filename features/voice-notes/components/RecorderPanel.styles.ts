import { createThemedStyles } from "@/ui/theme/theme";
import { RADIUS, SPACING } from "@/ui/tokens/layout";

export const BAR_WIDTH = 4;
export const WAVEFORM_HEIGHT = 64;

export const useStyles = createThemedStyles((colours) => ({
	panel: {
		gap: SPACING.md,
		padding: SPACING.lg,
		borderRadius: RADIUS.card,
		backgroundColor: colours.background,
	},
	waveform: {
		height: WAVEFORM_HEIGHT,
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "space-between",
	},
	bar: { width: BAR_WIDTH, borderRadius: RADIUS.pill, opacity: 0.5, backgroundColor: colours.textSecondary },
	activeBar: { opacity: 1, backgroundColor: colours.accentText },
	time: { flexDirection: "row", alignItems: "baseline", justifyContent: "center", gap: SPACING.sm },
	digits: { fontVariant: ["tabular-nums"] },
	mainButton: { alignSelf: "center", marginVertical: SPACING.xs },
}));
