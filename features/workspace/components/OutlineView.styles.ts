import { StyleSheet } from "react-native";
import { MAX_CONTENT_WIDTH, SPACING } from "@/ui/tokens/layout";

export const styles = StyleSheet.create({
	content: { width: "100%", maxWidth: MAX_CONTENT_WIDTH, alignSelf: "center", padding: SPACING.md },
});
