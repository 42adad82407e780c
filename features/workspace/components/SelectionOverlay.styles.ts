import { StyleSheet } from "react-native";
import { DARK_COLOURS, ON_TILE_COLOUR } from "@/ui/tokens/colours";
import { FLOATING_SHADOW, MIN_TARGET_SIZE, RADIUS, SPACING } from "@/ui/tokens/layout";

const ACTION_COUNT = 6;
export const BAR_SIZE = { w: ACTION_COUNT * MIN_TARGET_SIZE + SPACING.md, h: MIN_TARGET_SIZE + SPACING.xs };
export const HANDLE_SIZE = 20;

export const styles = StyleSheet.create({
	floating: {
		position: "absolute",
		top: 0,
		left: 0,
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		borderWidth: 1,
		borderColor: DARK_COLOURS.border,
		backgroundColor: ON_TILE_COLOUR,
	},
	bar: { width: BAR_SIZE.w, height: BAR_SIZE.h, borderRadius: RADIUS.card, boxShadow: FLOATING_SHADOW },
	handle: { width: HANDLE_SIZE, height: HANDLE_SIZE, borderRadius: RADIUS.pill, pointerEvents: "none" },
});
