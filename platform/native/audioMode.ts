import { setAudioModeAsync } from "expo-audio";

/**
 * Routes output to the loudspeaker at full volume, also with the iOS silent switch on.
 * iOS resets every omitted field, so `playsInSilentMode` is passed on each call.
 */
export function setPlaybackAudioMode(): Promise<void> {
	return setAudioModeAsync({
		playsInSilentMode: true,
		allowsRecording: false,
		interruptionMode: "mixWithOthers",
	});
}

/** Must precede `prepareToRecordAsync`. It pauses other apps' audio, so that a note does not record it. */
export function setRecordingAudioMode(): Promise<void> {
	return setAudioModeAsync({ playsInSilentMode: true, allowsRecording: true, interruptionMode: "doNotMix" });
}
