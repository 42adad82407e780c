import type { SpeechSynthesizer, SpeechVoice } from "@/platform/SpeechSynthesizer";
import { START_TIMEOUT_MS } from "./speakText";
import { selectCandidateVoices, type VoicePreference } from "./voiceSelection";

// Long enough to keep the lookup out of each sentence, short enough to find a newly installed voice.
const CACHE_LIFETIME_MS = 10 * 60 * 1000;

interface CachedCandidates extends VoicePreference {
	voices: SpeechVoice[];
	expiresAt: number;
}

/** Keeps the order in which to try voices for the current preference. */
export class VoiceChooser {
	private cache: CachedCandidates | null = null;

	constructor(private readonly synthesizer: SpeechSynthesizer) {}

	async getCandidates({ accent, gender }: VoicePreference): Promise<SpeechVoice[]> {
		const { cache } = this;
		if (
			cache?.accent === accent &&
			cache.gender === gender &&
			cache.voices.length > 0 &&
			Date.now() < cache.expiresAt
		)
			return cache.voices;
		const voices = selectCandidateVoices(await this.loadVoices(), { accent, gender });
		this.cache = { accent, gender, voices, expiresAt: Date.now() + CACHE_LIFETIME_MS };
		return voices;
	}

	/** Skips `failedVoice` until the cache expires or every candidate has failed. */
	recordFailure(failedVoice: SpeechVoice): void {
		if (this.cache) this.cache.voices = this.cache.voices.filter((voice) => voice !== failedVoice);
	}

	/** Android's list rejects or never arrives when its engine fails to initialise. */
	private loadVoices(): Promise<SpeechVoice[]> {
		return new Promise((resolve) => {
			const timeoutTimer = setTimeout(() => resolve([]), START_TIMEOUT_MS);
			this.synthesizer
				.getVoices()
				.then(resolve, () => resolve([]))
				.finally(() => clearTimeout(timeoutTimer));
		});
	}
}
