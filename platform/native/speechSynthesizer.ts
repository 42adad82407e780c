import * as Speech from "expo-speech";
import debounce from "lodash.debounce";
import { Platform } from "react-native";
import type { SpeechRequest, SpeechSynthesizer, SpeechVoice } from "../SpeechSynthesizer";
import { setPlaybackAudioMode } from "./audioMode";
import { mapSpeechRate } from "./speechRate";
import { setWakeLock } from "./wakeLock";

// The lock outlasts each utterance, so the screen stays on between sentences and needs no end callback.
const WAKE_LOCK_DURATION_MS = 30_000;

const scheduleWakeLockRelease = debounce(() => setWakeLock("speech", false), WAKE_LOCK_DURATION_MS);

async function getVoices(): Promise<SpeechVoice[]> {
	const voices = await Speech.getAvailableVoicesAsync();
	return voices.map((voice) => ({
		id: voice.identifier,
		name: voice.name,
		language: voice.language,
		// Apple's premium voices report the Default quality.
		isEnhanced: voice.quality === Speech.VoiceQuality.Enhanced || voice.identifier.includes(".premium."),
	}));
}

function speakRequest(request: SpeechRequest): void {
	setWakeLock("speech", true);
	scheduleWakeLockRelease();
	Speech.speak(request.text, {
		language: "en",
		voice: request.voiceId,
		rate: mapSpeechRate(request.rate, Platform.OS),
		onStart: request.onStart,
		onBoundary: ({ charIndex, charLength }: { charIndex: number; charLength: number }) =>
			request.onBoundary(charIndex, charIndex + charLength),
		onDone: request.onDone,
		onStopped: request.onStopped,
		onError: request.onError,
	});
}

export function createSpeechSynthesizer(): SpeechSynthesizer {
	setPlaybackAudioMode().catch((error: unknown) => console.warn("setPlaybackAudioMode failed", error));
	return { getVoices, speak: speakRequest, stop: Speech.stop };
}
