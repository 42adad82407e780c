import { StyleSheet } from "react-native";
import { SPACING } from "../tokens/layout";

export const styles = StyleSheet.create({
	container: { gap: SPACING.xs },
	controls: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
});
