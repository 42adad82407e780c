import * as Speech from "expo-speech";
import { Platform } from "react-native";
import type { SpeechRequest, SpeechSynthesizer, SpeechVoice } from "../SpeechSynthesizer";
import { setPlaybackAudioMode } from "./audioMode";
import { mapSpeechRate } from "./speechRate";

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
