import { StyleSheet } from "react-native";
import { SPACING } from "@/ui/tokens/layout";

export const styles = StyleSheet.create({
	fill: { flex: 1 },
	wideMargins: { marginHorizontal: SPACING.md },
});
