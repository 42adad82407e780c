import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
	// White, as the searched pictures' own background is.
	image: { flex: 1, borderRadius: 9, backgroundColor: "#FFFFFF" },
});
