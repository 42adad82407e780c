import { StyleSheet } from "react-native";
import { SPACING } from "@/ui/tokens/layout";

export const styles = StyleSheet.create({
	// Keeps the sheet, and so the search field, from jumping between states.
	results: { minHeight: 340, gap: SPACING.md },
});
