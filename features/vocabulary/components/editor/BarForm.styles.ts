import { StyleSheet } from "react-native";
import { SPACING } from "@/ui/tokens/layout";
import { INTERFACE_FONTS } from "@/ui/tokens/typography";

export const styles = StyleSheet.create({
	content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
	title: { fontFamily: INTERFACE_FONTS.medium, fontSize: 18 },
});
