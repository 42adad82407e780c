import { StyleSheet } from "react-native";
import { SPACING } from "@/ui/tokens/layout";

export const styles = StyleSheet.create({
	genderRow: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
	gender: { flex: 1 },
});
