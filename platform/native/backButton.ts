import { BackHandler } from "react-native";
import type { BackButton } from "../BackButton";

export const backButton: BackButton = {
	subscribe(handler: () => boolean): () => void {
		const subscription = BackHandler.addEventListener("hardwareBackPress", handler);
		return () => subscription.remove();
	},
};
