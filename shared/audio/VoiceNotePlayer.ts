import { createStore } from "zustand/vanilla";
import type { PlatformServices } from "@/platform/PlatformServices";
import type { AudioClient, AudioFocus } from "./AudioFocus";

interface Playback {
	audioPath: string;
	positionSec: number;
}

interface PlayerDependencies extends Pick<PlatformServices, "audioPlayer" | "fileStore"> {
	audioFocus: AudioFocus;
	onError(): void;
}

/** Plays one recording at a time, while holding the audio focus. */
export class VoiceNotePlayer implements AudioClient {
	readonly playbackStore = createStore<Playback | null>(() => null);
	private stopPlayback: (() => void) | null = null;

	constructor(private readonly dependencies: PlayerDependencies) {}

	/** Stops `audioPath` if it is playing. Otherwise plays it from the start. */
	async togglePlayback(audioPath: string): Promise<void> {
		if (this.playbackStore.getState()?.audioPath === audioPath) return this.stop();
		try {
			await this.startPlayback(audioPath);
		} catch (error) {
			console.warn(`Failed to play audioPath ${audioPath}`, error);
			this.reportFailure();
		}
	}

	async stop(): Promise<void> {
		this.releasePlayer();
		this.playbackStore.setState(null);
		this.dependencies.audioFocus.release(this);
	}

	private async startPlayback(audioPath: string): Promise<void> {
		const { audioFocus, audioPlayer, fileStore } = this.dependencies;
		this.releasePlayer();
		const playback = { audioPath, positionSec: 0 };
		this.playbackStore.setState(playback, true);
		await audioFocus.acquire(this);
		const uri = await fileStore.resolveUri(audioPath);
		// A stop or another recording has replaced this playback while it loaded.
		if (this.playbackStore.getState() !== playback) return;
		this.stopPlayback = audioPlayer.startPlayback({
			uri,
			onProgress: (positionSec) => this.playbackStore.setState({ positionSec }),
			onEnd: () => void this.stop(),
			onError: () => this.reportFailure(),
		});
	}

	private releasePlayer(): void {
		this.stopPlayback?.();
		this.stopPlayback = null;
	}

	private reportFailure(): void {
		void this.stop();
		this.dependencies.onError();
	}
}
