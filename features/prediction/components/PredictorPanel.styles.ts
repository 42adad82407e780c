import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
	area: { position: "absolute", inset: 0, pointerEvents: "none" },
});
