import { StyleSheet } from "react-native";
import { SPACING } from "@/ui/tokens/layout";

export const styles = StyleSheet.create({
	item: { flexDirection: "row", alignItems: "flex-start", gap: SPACING.md, paddingVertical: SPACING.md },
	text: { flex: 1, gap: SPACING.xs },
});
