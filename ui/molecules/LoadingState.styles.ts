import { StyleSheet } from "react-native";
import { SPACING } from "../tokens/layout";

export const styles = StyleSheet.create({
	container: {
		flexGrow: 1,
		alignItems: "center",
		justifyContent: "center",
		gap: SPACING.lg,
		padding: SPACING.xl,
	},
});
