import { StyleSheet } from "react-native";
import { SPACING } from "@/ui/tokens/layout";

export const styles = StyleSheet.create({
	buttons: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
	button: { flexGrow: 1 },
});
