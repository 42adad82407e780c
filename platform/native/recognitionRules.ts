import type { ExpoSpeechRecognitionErrorCode } from "expo-speech-recognition";
import type { RecognitionOutcome } from "../SpeechRecognizer";

const ROUTINE_ERRORS: ExpoSpeechRecognitionErrorCode[] = [
	"aborted",
	"interrupted",
	"no-speech",
	"speech-timeout",
];

export function mapRecognitionError(errorCode: ExpoSpeechRecognitionErrorCode): RecognitionOutcome {
	if (errorCode === "not-allowed") return "denied";
	return ROUTINE_ERRORS.includes(errorCode) ? "finished" : "unavailable";
}

/** Returns `language` if its model is installed, otherwise another installed variety of English. */
export function selectOnDeviceLanguage(
	language: string,
	installedLanguages: readonly string[],
): string | undefined {
	if (installedLanguages.includes(language)) return language;
	return installedLanguages.find((installedLanguage) => installedLanguage.startsWith("en-"));
}
