import { StyleSheet } from "react-native";
import { SPACING } from "@/ui/tokens/layout";

export const styles = StyleSheet.create({
	list: { flexGrow: 1, gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xl },
});
