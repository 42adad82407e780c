import { StyleSheet } from "react-native";
import { WORD_GRID_GAP } from "@/ui/molecules/wordLayout";

export const styles = StyleSheet.create({
	tiles: { flexGrow: 1, gap: WORD_GRID_GAP },
	row: { flexGrow: 1, flexDirection: "row", gap: WORD_GRID_GAP },
});
