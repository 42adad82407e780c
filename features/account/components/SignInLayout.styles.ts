import { StyleSheet } from "react-native";
import { SPACING } from "@/ui/tokens/layout";

export const styles = StyleSheet.create({
	form: { width: "100%", maxWidth: 440, alignSelf: "center", justifyContent: "center" },
	introduction: { alignItems: "center", gap: SPACING.sm },
	spaced: { marginBottom: SPACING.sm },
	message: { alignSelf: "stretch" },
});
