import { StyleSheet } from "react-native";
import { SPACING } from "@/ui/tokens/layout";

export const styles = StyleSheet.create({
	chips: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
});
