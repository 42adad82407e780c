import { StyleSheet } from "react-native";
import { WORD_GRID_GAP } from "@/ui/molecules/wordLayout";
import { RADIUS } from "@/ui/tokens/layout";

export const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center", gap: WORD_GRID_GAP },
	tabs: { flexShrink: 1, borderRadius: RADIUS.word },
	addButton: { borderRadius: RADIUS.word },
});
