import { StyleSheet } from "react-native";
import { MIN_TARGET_SIZE, RADIUS, SPACING } from "../tokens/layout";

export const styles = StyleSheet.create({
	row: { flexDirection: "row", justifyContent: "space-between", maxWidth: 420, marginHorizontal: -6 },
	target: { width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE, padding: SPACING.xs },
	swatch: { flex: 1, alignItems: "center", justifyContent: "center", borderRadius: RADIUS.pill },
});
