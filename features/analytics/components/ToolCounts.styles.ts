import { StyleSheet } from "react-native";
import { SPACING } from "@/ui/tokens/layout";

export const styles = StyleSheet.create({
	row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
	tile: { flexGrow: 1, gap: 0, padding: SPACING.md },
});
