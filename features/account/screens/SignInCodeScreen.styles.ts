import { StyleSheet } from "react-native";
import { MIN_TARGET_SIZE, SPACING } from "@/ui/tokens/layout";

export const styles = StyleSheet.create({
	// As tall as the button that replaces it.
	countdown: { minHeight: MIN_TARGET_SIZE, paddingTop: SPACING.md },
});
