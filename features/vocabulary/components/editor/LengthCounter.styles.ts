import { StyleSheet } from "react-native";
import { SPACING } from "@/ui/tokens/layout";

export const styles = StyleSheet.create({
	counter: { marginLeft: -SPACING.md, paddingRight: SPACING.md },
});
