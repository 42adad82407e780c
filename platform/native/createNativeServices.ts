import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";
import { getLocales } from "expo-localization";
import { lazy } from "react";
import { createMMKV } from "react-native-mmkv";
import type { PlatformServices } from "../PlatformServices";
import { resolveApiUrl } from "./apiUrl";
import { assetReader } from "./assetReader";
import { audioPlayer } from "./audioPlayer";
import { audioRecorder } from "./audioRecorder";
import { backButton } from "./backButton";
import { cryptography } from "./cryptography";
import { openDatabase } from "./database";
import { fileExporter } from "./fileExporter";
import { filePicker } from "./filePicker";
import { fileStore } from "./fileStore";
import { foregroundObserver } from "./foregroundObserver";
import { haptics } from "./haptics";
import { imagePicker } from "./imagePicker";
import { inAppBrowser } from "./inAppBrowser";
import { incomingLinks } from "./incomingLinks";
import { createKeyboardObserver } from "./keyboardObserver";
import { linkSharer } from "./linkSharer";
import { NativePdfHost } from "./NativePdfHost";
import { createNetworkObserver } from "./networkObserver";
import { printer } from "./printer";
import { secureStore } from "./secureStore";
import { createSpeechRecognizer } from "./speechRecognizer";
import { createSpeechSynthesizer } from "./speechSynthesizer";
import { systemSettings } from "./systemSettings";
import { setWakeLock } from "./wakeLock";

// TenTap evaluates Tiptap and ProseMirror when it is imported, so it loads with the first editor.
const EditorHost = lazy(async () => ({ default: (await import("./TenTapEditorHost")).TenTapEditorHost }));

export function createNativeServices(): PlatformServices {
	return {
		apiUrl: resolveApiUrl({
			configuredUrl: Constants.expoConfig?.extra?.apiUrl,
			metroHostUri: Constants.expoConfig?.hostUri,
			isDevelopment: __DEV__,
		}),
		regionCode: getLocales()[0].regionCode,
		createId: randomUUID,
		setKeepAwake: (isEnabled) => setWakeLock("app", isEnabled),
		assetReader,
		audioPlayer,
		audioRecorder,
		backButton,
		cryptography,
		database: openDatabase(),
		EditorHost,
		fileExporter,
		filePicker,
		fileStore,
		foreground: foregroundObserver,
		haptics,
		imagePicker,
		inAppBrowser,
		incomingLinks,
		keyboard: createKeyboardObserver(),
		keyValueStore: createMMKV(),
		linkSharer,
		network: createNetworkObserver(),
		PdfHost: NativePdfHost,
		printer,
		secureStore,
		speechRecognizer: createSpeechRecognizer(),
		speechSynthesizer: createSpeechSynthesizer(),
		systemSettings,
	};
}
