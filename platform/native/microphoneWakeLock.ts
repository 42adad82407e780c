import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

const KEEP_AWAKE_TAG = "microphone";

/** Auto-lock would send the app to the background, which closes the microphone. */
export function setMicrophoneWakeLock(isHeld: boolean): void {
	const changeLock = isHeld ? activateKeepAwakeAsync : deactivateKeepAwake;
	changeLock(KEEP_AWAKE_TAG).catch((error: unknown) => console.warn("Failed to change the wake lock", error));
}
