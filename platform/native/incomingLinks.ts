import { Linking } from "react-native";
import type { IncomingLinks } from "../IncomingLinks";

export const incomingLinks: IncomingLinks = {
	getInitialUrl: () => Linking.getInitialURL(),
	subscribe: (listener) => {
		const subscription = Linking.addEventListener("url", (event) => listener(event.url));
		return () => subscription.remove();
	},
};
