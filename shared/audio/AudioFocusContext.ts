import { createContext, use } from "react";
import type { AudioFocus } from "./AudioFocus";

export const AudioFocusContext = createContext<AudioFocus | null>(null);

export function useAudioFocus(): AudioFocus {
	const audioFocus = use(AudioFocusContext);
	if (!audioFocus) throw new Error("useAudioFocus requires an AudioFocusContext provider");
	return audioFocus;
}
