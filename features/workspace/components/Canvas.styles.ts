import { StyleSheet } from "react-native";
import { CANVAS_EXTENT } from "../model/placement";

export const styles = StyleSheet.create({
	canvas: { flex: 1 },
	// Contains every cell, because Android delivers no touch outside a parent's bounds. It draws nothing, so its size
	// costs no memory. Its centre, which is its transform origin, is the canvas origin.
	cellLayer: {
		position: "absolute",
		left: -CANVAS_EXTENT,
		top: -CANVAS_EXTENT,
		width: 2 * CANVAS_EXTENT,
		height: 2 * CANVAS_EXTENT,
	},
});
