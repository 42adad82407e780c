import { StyleSheet } from "react-native";
import { MIN_TARGET_SIZE, SPACING } from "@/ui/tokens/layout";

export const styles = StyleSheet.create({
	header: { height: MIN_TARGET_SIZE + SPACING.sm, padding: SPACING.xs },
});
