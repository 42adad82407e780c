import { StyleSheet } from "react-native";
import { WORD_FONT_SIZE } from "@/ui/molecules/wordLayout";
import { SPACING } from "@/ui/tokens/layout";

export const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center", marginRight: -SPACING.md },
	checkbox: { flex: 1, minHeight: 50, flexDirection: "row", alignItems: "center", gap: SPACING.md },
	term: { flexShrink: 1, fontSize: WORD_FONT_SIZE, lineHeight: 24 },
});
