import { useSyncExternalStore } from "react";
import { usePlatform } from "./PlatformContext";

/** The keyboard's height in points, including the bottom safe area that it covers, or 0 when hidden. */
export function useKeyboardHeight(): number {
	const { keyboard } = usePlatform();
	return useSyncExternalStore(keyboard.subscribe, keyboard.getHeight);
}
