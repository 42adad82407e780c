import { StyleSheet } from "react-native";
import { RADIUS, SPACING } from "@/ui/tokens/layout";

export const BANNER_ICON_SIZE = 160;

export const styles = StyleSheet.create({
	banner: {
		minHeight: 176,
		justifyContent: "space-between",
		gap: SPACING.lg,
		padding: 18,
		borderRadius: RADIUS.card,
		overflow: "hidden",
	},
	icon: { position: "absolute", right: -SPACING.xs, bottom: -SPACING.lg, opacity: 0.16 },
});
