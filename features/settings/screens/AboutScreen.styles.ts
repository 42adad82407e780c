import { StyleSheet } from "react-native";
import { SPACING } from "@/ui/tokens/layout";

export const styles = StyleSheet.create({
	topic: { gap: SPACING.xs, paddingVertical: SPACING.md },
	topicHeader: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
	topicTitle: { flex: 1 },
});
