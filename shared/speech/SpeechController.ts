import type { SpeechSynthesizer } from "@/platform/SpeechSynthesizer";
import type { AudioClient, AudioFocus } from "../audio/AudioFocus";
import type { Accent } from "../settings/settings";
import type { SettingsStore } from "../settings/settingsStore";
import type { TextRange } from "../text/words";
import { type SpeechOutcome, speakText } from "./speakText";
import { VoiceChooser } from "./VoiceChooser";
import { hasAccent } from "./voiceSelection";

export interface Utterance {
	text: string;
	/** Called at most once, when sound begins. */
	onStart?(): void;
	/** `range` indexes `text`. Some Android engines report no words. */
	onWord?(range: TextRange): void;
	/** Called exactly once. A cancelled utterance gets it synchronously, inside `stop` or `speakNow`. */
	onEnd?(outcome: SpeechOutcome): void;
}

export type SpeechNotice = "accentFallback" | "unavailable";

interface SpeechDependencies {
	synthesizer: SpeechSynthesizer;
	audioFocus: AudioFocus;
	settingsStore: SettingsStore;
	/** False cancels every utterance, as in an exam without speech. */
	isEnabled: boolean;
	onNotice(notice: SpeechNotice): void;
}

/** Speaks utterances one at a time, in the writer's voice and at the writer's rate. */
export class SpeechController implements AudioClient {
	/** The first entry is being spoken. */
	private readonly queue: Utterance[] = [];
	private activeRun: AbortController | null = null;
	private pendingStop: Promise<void> = Promise.resolve();
	private readonly voiceChooser: VoiceChooser;

	constructor(private readonly dependencies: SpeechDependencies) {
		this.voiceChooser = new VoiceChooser(dependencies.synthesizer);
	}

	/** Speaks after everything already queued, and after any playback, recording or dictation has ended. */
	enqueue(utterance: Utterance): void {
		this.addUtterance(utterance, false);
	}

	/** Interrupts speech, playback, recording and dictation. */
	speakNow(utterance: Utterance): void {
		this.cancelQueue();
		this.addUtterance(utterance, true);
	}

	async stop(): Promise<void> {
		this.cancelQueue();
		this.dependencies.audioFocus.release(this);
		await this.pendingStop;
	}

	private addUtterance(utterance: Utterance, shouldPreempt: boolean): void {
		if (!this.dependencies.isEnabled) {
			utterance.onEnd?.("cancelled");
			return;
		}
		this.queue.push(utterance);
		if (this.activeRun) return;
		this.activeRun = new AbortController();
		void this.drainQueue(this.activeRun.signal, shouldPreempt);
	}

	private cancelQueue(): void {
		if (!this.activeRun) return;
		this.activeRun.abort();
		this.activeRun = null;
		this.pendingStop = this.stopSynthesizer();
		for (const utterance of this.queue.splice(0)) utterance.onEnd?.("cancelled");
	}

	private stopSynthesizer(): Promise<void> {
		return this.dependencies.synthesizer
			.stop()
			.catch((error: unknown) => console.warn("SpeechSynthesizer.stop failed", error));
	}

	private async drainQueue(signal: AbortSignal, shouldPreempt: boolean): Promise<void> {
		const { audioFocus, onNotice } = this.dependencies;
		if (!shouldPreempt) await audioFocus.waitUntilAvailable(this);
		if (signal.aborted) return;
		await Promise.all([audioFocus.acquire(this), this.pendingStop]);

		for (let utterance = this.queue[0]; utterance && !signal.aborted; utterance = this.queue[0]) {
			const outcome = await this.speakUtterance(utterance, signal);
			if (signal.aborted) return;
			this.queue.shift();
			if (outcome === "failed") onNotice("unavailable");
			if (outcome !== "finished") void this.stop();
			utterance.onEnd?.(outcome);
		}
		if (signal.aborted) return;
		this.activeRun = null;
		audioFocus.release(this);
	}

	/** Tries each candidate voice until one speaks. With no listed voice, it tries the system default. */
	private async speakUtterance(utterance: Utterance, signal: AbortSignal): Promise<SpeechOutcome> {
		const settings = this.dependencies.settingsStore.getState();
		const voices = await this.voiceChooser.getCandidates(settings);
		let hasStarted = false;
		for (const voice of voices.length > 0 ? voices : [undefined]) {
			const outcome = await speakText(this.dependencies.synthesizer, {
				text: utterance.text,
				voiceId: voice?.id,
				rate: settings.rate,
				signal,
				onStart: () => {
					if (voice && !hasAccent(voice, settings.accent)) this.notifyFallbackOnce(settings.accent);
					if (!hasStarted) utterance.onStart?.();
					hasStarted = true;
				},
				onWord: (range) => utterance.onWord?.(range),
			});
			if (outcome !== "failed") return outcome;
			if (voice) this.voiceChooser.recordFailure(voice);
			await this.stopSynthesizer();
		}
		return "failed";
	}

	private notifyFallbackOnce(accent: Accent): void {
		const { settingsStore, onNotice } = this.dependencies;
		const { notifiedFallbackAccents } = settingsStore.getState();
		if (notifiedFallbackAccents.includes(accent)) return;
		settingsStore.setState({ notifiedFallbackAccents: [...notifiedFallbackAccents, accent] });
		onNotice("accentFallback");
	}
}
