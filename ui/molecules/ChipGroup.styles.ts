import { StyleSheet } from "react-native";
import { SPACING } from "../tokens/layout";

export const styles = StyleSheet.create({
	scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
	content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
