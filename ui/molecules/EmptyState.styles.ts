import { StyleSheet } from "react-native";
import { SPACING } from "../tokens/layout";

export const styles = StyleSheet.create({
	container: {
		flexGrow: 1,
		width: "100%",
		maxWidth: 440,
		alignSelf: "center",
		alignItems: "center",
		justifyContent: "center",
		gap: SPACING.lg,
		paddingVertical: SPACING.lg,
	},
	text: { alignSelf: "stretch", gap: SPACING.sm, paddingHorizontal: SPACING.xl },
	actions: { alignSelf: "stretch", gap: SPACING.sm, marginTop: SPACING.md },
});
