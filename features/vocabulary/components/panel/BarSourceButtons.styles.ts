import { StyleSheet } from "react-native";
import { SPACING } from "@/ui/tokens/layout";

export const styles = StyleSheet.create({
	row: { alignSelf: "stretch", flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
	button: { flexGrow: 1 },
});
