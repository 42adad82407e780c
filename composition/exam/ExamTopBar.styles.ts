import { StyleSheet } from "react-native";
import { SPACING } from "@/ui/tokens/layout";

export const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center", padding: SPACING.sm, paddingTop: SPACING.xs },
});
