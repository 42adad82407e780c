import { StyleSheet } from "react-native";
import { RADIUS, SPACING } from "@/ui/tokens/layout";

export const styles = StyleSheet.create({
	bar: { flexGrow: 0, flexShrink: 0, alignSelf: "flex-end", width: "100%", maxWidth: 440 },
	buttons: {
		flexGrow: 1,
		justifyContent: "space-evenly",
		paddingHorizontal: SPACING.xs,
		paddingBottom: SPACING.sm,
	},
	button: { borderRadius: RADIUS.word },
});
