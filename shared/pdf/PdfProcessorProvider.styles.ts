import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
	// iOS suspends a WebView that is outside the window, so the page stays in it, behind the app.
	hiddenPage: { position: "absolute", width: 1, height: 1, pointerEvents: "none" },
});
