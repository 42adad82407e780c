import { createThemedStyles } from "@/ui/theme/theme";
import { RADIUS, SPACING } from "@/ui/tokens/layout";

export const useStyles = createThemedStyles((colours) => ({
	container: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: SPACING.xl },
	sideBySide: { flexDirection: "row" },
	prompt: { flexShrink: 1, alignItems: "center", gap: SPACING.sm },
	dots: { flexDirection: "row", gap: SPACING.lg, paddingVertical: SPACING.lg },
	dot: { width: 18, height: 18, borderWidth: 2, borderRadius: RADIUS.pill, borderColor: colours.text },
	filledDot: { backgroundColor: colours.text },
	controls: { width: 308, gap: SPACING.lg },
	// The last row holds 0 and Delete, aligned to the trailing edge.
	keypad: { flexDirection: "row", flexWrap: "wrap", justifyContent: "flex-end", gap: 10 },
	key: { width: "31%", height: 68, alignItems: "center", justifyContent: "center", borderRadius: 20 },
	compactKey: { height: 54 },
	digitKey: { backgroundColor: colours.surface },
}));
