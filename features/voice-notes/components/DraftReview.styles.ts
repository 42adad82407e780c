import { StyleSheet } from "react-native";
import { SPACING } from "@/ui/tokens/layout";

export const styles = StyleSheet.create({
	actions: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
	action: { flexGrow: 1 },
});
