import { StyleSheet } from "react-native";
import { SPACING } from "@/ui/tokens/layout";

export const styles = StyleSheet.create({
	row: { flexDirection: "row", gap: SPACING.sm },
	button: { flex: 1 },
});
