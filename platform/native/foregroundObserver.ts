import { AppState, Platform } from "react-native";
import type { ForegroundObserver } from "../ForegroundObserver";

export const foregroundObserver: ForegroundObserver = {
	subscribe: (listener) => {
		const subscriptions = [AppState.addEventListener("change", (state) => listener(state === "active"))];
		// Android stays "active" below the notification shade and in split screen. iOS lacks these two events.
		if (Platform.OS === "android")
			subscriptions.push(
				AppState.addEventListener("blur", () => listener(false)),
				AppState.addEventListener("focus", () => listener(true)),
			);
		return () => {
			for (const subscription of subscriptions) subscription.remove();
		};
	},
};
