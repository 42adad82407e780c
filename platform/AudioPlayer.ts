interface PlaybackRequest {
	/** From `FileStore.resolveUri`. */
	uri: string;
	onProgress(positionSec: number): void;
	/** Playback reached the end, or the system interrupted it. */
	onEnd(): void;
	onError(): void;
}

export interface AudioPlayer {
	/** Returns the function that stops playback and frees the player. Call it exactly once, also after the end. */
	startPlayback(request: PlaybackRequest): () => void;
}
