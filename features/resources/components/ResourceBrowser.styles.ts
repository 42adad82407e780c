import { StyleSheet } from "react-native";
import { SPACING } from "@/ui/tokens/layout";

export const CARD_GAP = SPACING.sm;

export const styles = StyleSheet.create({
	list: { flexGrow: 1, gap: CARD_GAP, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
	row: { flexDirection: "row", gap: CARD_GAP },
});
