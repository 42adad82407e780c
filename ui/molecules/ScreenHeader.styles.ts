import { StyleSheet } from "react-native";
import { MIN_TARGET_SIZE, SPACING } from "../tokens/layout";

export const styles = StyleSheet.create({
	header: { minHeight: 56, flexDirection: "row", alignItems: "center", padding: SPACING.xs },
	withoutBack: { paddingLeft: SPACING.lg },
	titles: { flex: 1, minHeight: MIN_TARGET_SIZE, justifyContent: "center" },
});
