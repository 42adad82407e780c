import { StyleSheet } from "react-native";
import { SPACING } from "@/ui/tokens/layout";

export const styles = StyleSheet.create({
	fields: { flexDirection: "row", flexWrap: "wrap", alignItems: "flex-end", gap: SPACING.md },
	fullWidth: { width: "100%" },
	halfWidth: { flexGrow: 1, width: "40%" },
});
