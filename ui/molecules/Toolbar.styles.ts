import { StyleSheet } from "react-native";
import { SPACING } from "../tokens/layout";

export const styles = StyleSheet.create({
	toolbar: { flexDirection: "row", justifyContent: "center", paddingHorizontal: SPACING.xs },
});
