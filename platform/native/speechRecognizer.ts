import { getLocales } from "expo-localization";
import { ExpoSpeechRecognitionModule as Recognition } from "expo-speech-recognition";
import { Platform } from "react-native";
import type { RecognitionOutcome, RecognitionRequest, SpeechRecognizer } from "../SpeechRecognizer";
import { mapRecognitionError, selectOnDeviceLanguage } from "./recognitionRules";
import { setWakeLock } from "./wakeLock";

const IS_IOS = Platform.OS === "ios";
const MIN_CONTINUOUS_ANDROID_API_LEVEL = 33;

async function listOnDeviceLanguages(): Promise<string[]> {
	if (!Recognition.supportsOnDeviceRecognition()) return [];
	// Android rejects when its recognition service cannot report its models.
	const { installedLocales } = await Recognition.getSupportedLocales({}).catch(() => ({
		installedLocales: [],
	}));
	if (!IS_IOS) return installedLocales;
	// iOS reports on-device support only for the device's locale, and silently goes online for an unsupported one.
	const { languageCode, regionCode } = getLocales()[0];
	return installedLocales.filter((locale) => locale === `${languageCode}-${regionCode}`);
}

/** iOS stays in its quiet measurement mode after recognition. */
function restorePlaybackCategory(): void {
	try {
		Recognition.setCategoryIOS({ category: "playback", categoryOptions: ["mixWithOthers"], mode: "default" });
	} catch (error) {
		console.warn("setCategoryIOS failed", error);
	}
}

function startRecognition({ language, mode, onResult, onEnd }: RecognitionRequest): void {
	let outcome: RecognitionOutcome = "finished";
	const subscriptions = [
		Recognition.addListener("result", ({ results, isFinal }) =>
			onResult(results[0]?.transcript ?? "", isFinal),
		),
		// An "end" event follows every error.
		Recognition.addListener("error", ({ error }) => {
			outcome = mapRecognitionError(error);
		}),
		Recognition.addListener("end", () => {
			for (const subscription of subscriptions) subscription.remove();
			if (IS_IOS) restorePlaybackCategory();
			setWakeLock("microphone", false);
			onEnd(outcome);
		}),
	];
	setWakeLock("microphone", true);
	Recognition.start({
		lang: language,
		interimResults: true,
		maxAlternatives: 1,
		continuous: IS_IOS || Number(Platform.Version) >= MIN_CONTINUOUS_ANDROID_API_LEVEL,
		requiresOnDeviceRecognition: mode === "onDevice",
		addsPunctuation: false,
		iosTaskHint: "dictation",
	});
}

export function createSpeechRecognizer(): SpeechRecognizer {
	let onDeviceLanguage: string | undefined;
	return {
		getMode: async (language) => {
			onDeviceLanguage = selectOnDeviceLanguage(language, await listOnDeviceLanguages());
			if (onDeviceLanguage) return "onDevice";
			return Recognition.isRecognitionAvailable() ? "online" : null;
		},
		requestPermission: async (mode) => {
			// On Android even a request that shows no prompt can pause the activity, which would end dictation.
			if ((await Recognition.getPermissionsAsync()).granted) return true;
			// Only Apple's online recogniser needs the speech recognition permission besides the microphone.
			const permission =
				IS_IOS && mode === "onDevice"
					? await Recognition.requestMicrophonePermissionsAsync()
					: await Recognition.requestPermissionsAsync();
			return permission.granted;
		},
		start: (request) => startRecognition({ ...request, language: onDeviceLanguage ?? request.language }),
		stop: () => Recognition.stop(),
		abort: () => Recognition.abort(),
	};
}
