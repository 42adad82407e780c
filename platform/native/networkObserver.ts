import NetInfo from "@react-native-community/netinfo";
import type { NetworkObserver } from "../NetworkObserver";

export function createNetworkObserver(): NetworkObserver {
	// The default reachability probe contacts a Google host.
	NetInfo.configure({ reachabilityShouldRun: () => false });
	return {
		subscribe: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
	};
}
