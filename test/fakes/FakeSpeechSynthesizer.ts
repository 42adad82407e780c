/** Starts each utterance at once and keeps it playing until the test calls `finishUtterance`. */
export class FakeSpeechSynthesizer {
	voices = [
		{ id: "Martha", name: "Martha", language: "en-GB", isEnhanced: false },
		{ id: "Daniel", name: "Daniel", language: "en-GB", isEnhanced: false },
		{ id: "Samantha", name: "Samantha", language: "en-US", isEnhanced: false },
	];
	/** Voices that fire no callback. */
	silentVoiceIds = [];
	requests = [];

	get spokenTexts() {
		return this.requests.map((request) => request.text);
	}

	async getVoices() {
		return this.voices;
	}

	speak(request) {
		this.requests.push(request);
		if (!this.silentVoiceIds.includes(request.voiceId)) request.onStart();
	}

	async stop() {
		// iOS can report a stop as onDone.
		this.requests.at(-1)?.onDone();
	}

	finishUtterance() {
		this.requests.at(-1).onDone();
	}
}
