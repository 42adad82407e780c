import { StyleSheet } from "react-native";
import { MIN_TARGET_SIZE } from "../tokens/layout";

export const styles = StyleSheet.create({
	slider: { flexGrow: 1, flexShrink: 1, height: MIN_TARGET_SIZE },
});
