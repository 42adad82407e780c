import { StyleSheet } from "react-native";
import { SPACING } from "@/ui/tokens/layout";

export const styles = StyleSheet.create({
	fill: { flex: 1 },
	page: { flex: 1, flexDirection: "row" },
	wideMargins: { marginHorizontal: SPACING.md },
});
