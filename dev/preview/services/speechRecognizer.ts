import type { RecognitionOutcome, RecognitionRequest, SpeechRecognizer } from "@/platform/SpeechRecognizer";
import { requestMicrophonePermission } from "./audioRecorder";

interface BrowserRecognition {
	lang: string;
	continuous: boolean;
	interimResults: boolean;
	onresult(event: { resultIndex: number; results: SpeechRecognitionResultList }): void;
	onerror(event: { error: string }): void;
	onend(): void;
	start(): void;
	stop(): void;
	abort(): void;
}

declare global {
	interface Window {
		webkitSpeechRecognition?: new () => BrowserRecognition;
		/** The latest request in an automated browser. End-to-end tests dictate through its callbacks. */
		previewRecognition?: RecognitionRequest;
	}
}

const scriptedRecognizer: SpeechRecognizer = {
	getMode: async () => "online",
	requestPermission: requestMicrophonePermission,
	start: (request) => {
		window.previewRecognition = request;
	},
	stop: () => window.previewRecognition?.onEnd("finished"),
	abort: () => window.previewRecognition?.onEnd("finished"),
};

function connectRecognition(recognition: BrowserRecognition, request: RecognitionRequest): void {
	let outcome: RecognitionOutcome = "finished";
	Object.assign(recognition, { lang: request.language, continuous: true, interimResults: true });
	recognition.onresult = ({ resultIndex, results }) => {
		let partialTranscript = "";
		for (const result of Array.from(results).slice(resultIndex)) {
			if (result.isFinal) request.onResult(result.item(0).transcript, true);
			else partialTranscript += result.item(0).transcript;
		}
		request.onResult(partialTranscript, false);
	};
	recognition.onerror = ({ error }) => {
		if (error !== "no-speech" && error !== "aborted") outcome = "unavailable";
	};
	recognition.onend = () => request.onEnd(outcome);
}

/** Uses the browser's online recogniser. An automated browser gets a scripted one that contacts no service. */
export function createSpeechRecognizer(): SpeechRecognizer {
	if (navigator.webdriver) return scriptedRecognizer;
	const recognition = window.webkitSpeechRecognition && new window.webkitSpeechRecognition();
	return {
		getMode: async () => (recognition ? "online" : null),
		requestPermission: requestMicrophonePermission,
		start: (request) => {
			if (recognition) connectRecognition(recognition, request);
			recognition?.start();
		},
		stop: () => recognition?.stop(),
		abort: () => recognition?.abort(),
	};
}
