import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

/** Auto-lock would send the app to the background, which closes the microphone and stops speech. */
export function setWakeLock(holder: "microphone" | "speech" | "app", isHeld: boolean): void {
	const changeLock = isHeld ? activateKeepAwakeAsync : deactivateKeepAwake;
	changeLock(holder).catch((error: unknown) =>
		console.warn(`Failed to change the ${holder} wake lock`, error),
	);
}
