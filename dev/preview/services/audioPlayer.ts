import type { AudioPlayer } from "@/platform/AudioPlayer";

export const audioPlayer: AudioPlayer = {
	startPlayback: ({ uri, onProgress, onEnd, onError }) => {
		const audio = new Audio(uri);
		const listeners = new AbortController();
		const { signal } = listeners;
		audio.addEventListener("timeupdate", () => onProgress(audio.currentTime), { signal });
		audio.addEventListener("ended", onEnd, { signal });
		audio.play().catch(() => {
			if (!signal.aborted) onError();
		});
		return () => {
			listeners.abort();
			audio.pause();
		};
	},
};
