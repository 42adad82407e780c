import { StyleSheet } from "react-native";
import { MIN_TARGET_SIZE, RADIUS } from "@/ui/tokens/layout";

export const styles = StyleSheet.create({
	avatar: {
		width: MIN_TARGET_SIZE,
		height: MIN_TARGET_SIZE,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: RADIUS.pill,
	},
});
