import { StyleSheet } from "react-native";
import { SPACING } from "@/ui/tokens/layout";

export const styles = StyleSheet.create({
	advice: { flexDirection: "row", alignItems: "center", gap: SPACING.lg, paddingVertical: SPACING.sm },
	adviceText: { flex: 1 },
});
