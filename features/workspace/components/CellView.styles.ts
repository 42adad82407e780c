import { StyleSheet } from "react-native";
import { CELL_METRICS } from "@/shared/workspace/cellAppearance";
import { ON_TILE_COLOUR } from "@/ui/tokens/colours";
import { RADIUS, SPACING } from "@/ui/tokens/layout";

const RING_OFFSET = 5;

export const styles = StyleSheet.create({
	frame: { position: "absolute" },
	cell: { flex: 1, justifyContent: "center", gap: SPACING.xs, padding: 5, borderRadius: CELL_METRICS.radius },
	text: { paddingHorizontal: 3 },
	placeholder: { opacity: 0.7 },
	selectionRing: {
		position: "absolute",
		inset: -RING_OFFSET,
		borderWidth: 2,
		borderRadius: CELL_METRICS.radius + RING_OFFSET,
		pointerEvents: "none",
	},
	lockBadge: {
		position: "absolute",
		top: -9,
		right: -9,
		padding: 5,
		borderRadius: RADIUS.pill,
		backgroundColor: ON_TILE_COLOUR,
		pointerEvents: "none",
	},
});
