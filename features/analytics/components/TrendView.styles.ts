import { StyleSheet } from "react-native";
import { SPACING } from "@/ui/tokens/layout";

export const styles = StyleSheet.create({
	row: { gap: SPACING.sm, paddingVertical: SPACING.md },
});
