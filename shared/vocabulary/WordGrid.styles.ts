import { StyleSheet } from "react-native";
import { WORD_GRID_GAP } from "@/ui/molecules/wordLayout";

export const styles = StyleSheet.create({
	grid: { gap: WORD_GRID_GAP },
	row: { flexDirection: "row", gap: WORD_GRID_GAP },
	tile: { flex: 1 },
});
