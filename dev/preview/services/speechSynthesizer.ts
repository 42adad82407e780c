import type { SpeechRequest, SpeechSynthesizer, SpeechVoice } from "@/platform/SpeechSynthesizer";
import { recordOutput } from "../outputLog";

const VOICE_LIST_TIMEOUT_MS = 500;
const SILENT_WORD_DURATION_MS = 220;
const SILENT_VOICES: SpeechVoice[] = ["en-US", "en-GB", "en-AU"].flatMap((language) =>
	["female", "male"].map((gender) => ({
		id: `silent-${language}-${gender}`,
		name: `Silent ${gender}`,
		language,
		isEnhanced: false,
	})),
);

function speakAloud(request: SpeechRequest, voice: SpeechSynthesisVoice): void {
	const utterance = new SpeechSynthesisUtterance(request.text);
	utterance.voice = voice;
	utterance.rate = request.rate;
	utterance.onstart = request.onStart;
	utterance.onboundary = ({ charIndex, charLength }) => request.onBoundary(charIndex, charIndex + charLength);
	utterance.onend = request.onDone;
	utterance.onerror = ({ error }) =>
		error === "canceled" || error === "interrupted" ? request.onStopped() : request.onError();
	speechSynthesis.speak(utterance);
}

/** Uses the browser's voices. An automated browser, or one without any, gets silent voices, which report words at a speaking pace. */
export function createSpeechSynthesizer(): SpeechSynthesizer {
	let silentTimer: ReturnType<typeof setTimeout> | undefined;
	const voiceListLoaded = new Promise((resolve) => {
		speechSynthesis.addEventListener("voiceschanged", resolve);
		setTimeout(resolve, VOICE_LIST_TIMEOUT_MS);
	});

	function speakSilently(request: SpeechRequest): void {
		const words = request.text.matchAll(/[\p{L}\p{N}'’]+/gu);
		function reportNextWord(): void {
			const word = words.next().value;
			if (!word) {
				request.onDone();
				return;
			}
			silentTimer = setTimeout(reportNextWord, SILENT_WORD_DURATION_MS / request.rate);
			request.onBoundary(word.index, word.index + word[0].length);
		}
		request.onStart();
		reportNextWord();
	}

	return {
		getVoices: async () => {
			await voiceListLoaded;
			const voices = speechSynthesis.getVoices().map((voice) => ({
				id: voice.voiceURI,
				name: voice.name,
				language: voice.lang,
				isEnhanced: voice.localService,
			}));
			return voices.length > 0 && !navigator.webdriver ? voices : SILENT_VOICES;
		},
		speak: (request) => {
			recordOutput("speech", { text: request.text, voiceId: request.voiceId, rate: request.rate });
			const voice = speechSynthesis.getVoices().find((candidate) => candidate.voiceURI === request.voiceId);
			if (voice) speakAloud(request, voice);
			else speakSilently(request);
		},
		stop: async () => {
			clearTimeout(silentTimer);
			speechSynthesis.cancel();
		},
	};
}
