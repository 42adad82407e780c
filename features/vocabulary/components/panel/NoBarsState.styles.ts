import { StyleSheet } from "react-native";
import { SPACING } from "@/ui/tokens/layout";

export const styles = StyleSheet.create({
	content: {
		flexGrow: 1,
		width: "100%",
		maxWidth: 460,
		alignSelf: "center",
		alignItems: "center",
		justifyContent: "center",
		gap: SPACING.lg,
		padding: SPACING.lg,
	},
	text: { gap: SPACING.xs },
});
