import { Linking } from "react-native";
import type { SystemSettings } from "../SystemSettings";

export const systemSettings: SystemSettings = {
	openAppSettings: () => {
		Linking.openSettings().catch((error: unknown) => console.warn("Linking.openSettings failed", error));
	},
};
