import type { NetworkObserver } from "@/platform/NetworkObserver";

export const networkObserver: NetworkObserver = {
	subscribe: (listener) => {
		const subscription = new AbortController();
		addEventListener("online", () => listener(true), { signal: subscription.signal });
		addEventListener("offline", () => listener(false), { signal: subscription.signal });
		listener(navigator.onLine);
		return () => subscription.abort();
	},
};
