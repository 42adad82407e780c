import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";
import { getLocales } from "expo-localization";
import { createMMKV } from "react-native-mmkv";
import type { PlatformServices } from "../PlatformServices";
import { resolveApiUrl } from "./apiUrl";
import { assetReader } from "./assetReader";
import { backButton } from "./backButton";
import { openDatabase } from "./database";
import { fileStore } from "./fileStore";
import { incomingLinks } from "./incomingLinks";
import { createKeyboardObserver } from "./keyboardObserver";
import { createNetworkObserver } from "./networkObserver";
import { printer } from "./printer";
import { createSpeechSynthesizer } from "./speechSynthesizer";

export function createNativeServices(): PlatformServices {
	return {
		apiUrl: resolveApiUrl({
			configuredUrl: process.env.EXPO_PUBLIC_API_URL,
			metroHostUri: Constants.expoConfig?.hostUri,
			isDevelopment: __DEV__,
		}),
		regionCode: getLocales()[0].regionCode,
		createId: randomUUID,
		assetReader,
		backButton,
		database: openDatabase(),
		fileStore,
		incomingLinks,
		keyboard: createKeyboardObserver(),
		keyValueStore: createMMKV(),
		network: createNetworkObserver(),
		printer,
		speechSynthesizer: createSpeechSynthesizer(),
	};
}
