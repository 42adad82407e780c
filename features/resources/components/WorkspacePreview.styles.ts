import { CELL_METRICS } from "@/shared/workspace/cellAppearance";
import { createThemedStyles } from "@/ui/theme/theme";
import { RADIUS, SPACING } from "@/ui/tokens/layout";

export const useStyles = createThemedStyles((colours) => ({
	page: { overflow: "hidden", borderRadius: RADIUS.card, borderWidth: 1, borderColor: colours.border },
	layer: { position: "absolute", transformOrigin: "top left" },
	cell: {
		position: "absolute",
		justifyContent: "center",
		paddingHorizontal: SPACING.sm,
		borderRadius: CELL_METRICS.radius,
	},
}));
