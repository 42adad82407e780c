import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { AppState } from "react-native";
import type { AudioClient } from "./AudioFocus";

/** Stops `client` when the screen loses focus or the app goes to the background. */
export function useStopOnLeave(client: AudioClient): void {
	useFocusEffect(
		useCallback(() => {
			const subscription = AppState.addEventListener("change", (appState) => {
				if (appState === "background") void client.stop();
			});
			return () => {
				subscription.remove();
				void client.stop();
			};
		}, [client]),
	);
}
