import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
	glow: { position: "absolute", top: 0, right: 0, left: 0, height: 400, pointerEvents: "none" },
});
