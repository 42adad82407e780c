import { createAudioPlayer } from "expo-audio";
import type { AudioPlayer } from "../AudioPlayer";

const PROGRESS_INTERVAL_MS = 250;

export const audioPlayer: AudioPlayer = {
	startPlayback: ({ uri, onProgress, onEnd, onError }) => {
		// Without keepAudioSessionActive, iOS deactivates the session after playback and cuts off queued speech.
		const player = createAudioPlayer(
			{ uri },
			{ updateInterval: PROGRESS_INTERVAL_MS, keepAudioSessionActive: true },
		);
		let hasStarted = false;
		const subscription = player.addListener("playbackStatusUpdate", (status) => {
			hasStarted ||= status.playing && status.currentTime > 0;
			const isInterrupted = hasStarted && !status.playing && !status.isBuffering;
			if (status.error) onError();
			else if (status.didJustFinish || isInterrupted) onEnd();
			else onProgress(status.currentTime);
		});
		player.play();
		return () => {
			subscription.remove();
			player.pause();
			player.remove();
			player.release();
		};
	},
};
