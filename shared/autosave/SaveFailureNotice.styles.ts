import { StyleSheet } from "react-native";
import { SPACING } from "@/ui/tokens/layout";

export const styles = StyleSheet.create({
	container: { paddingHorizontal: SPACING.sm, paddingBottom: SPACING.sm },
});
