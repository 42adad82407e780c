import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
	grid: { position: "absolute", top: 0, left: 0, transformOrigin: "top left", pointerEvents: "none" },
});
