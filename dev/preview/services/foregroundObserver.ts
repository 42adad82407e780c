import type { ForegroundObserver } from "@/platform/ForegroundObserver";

/** Switching to another browser tab counts as leaving the app. */
export const foregroundObserver: ForegroundObserver = {
	subscribe: (listener) => {
		const notifyListener = (): void => listener(!document.hidden);
		document.addEventListener("visibilitychange", notifyListener);
		return () => document.removeEventListener("visibilitychange", notifyListener);
	},
};
