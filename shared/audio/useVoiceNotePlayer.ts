import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { usePlatform } from "@/platform/PlatformContext";
import { showToast } from "@/ui/molecules/ToastHost";
import { useAudioFocus } from "./AudioFocusContext";
import { useStopOnLeave } from "./useStopOnLeave";
import { VoiceNotePlayer } from "./VoiceNotePlayer";

/** Returns a player that stops on leaving the screen or the app. */
export function useVoiceNotePlayer(): VoiceNotePlayer {
	const { t } = useTranslation("voiceNotes");
	const { audioPlayer, fileStore } = usePlatform();
	const audioFocus = useAudioFocus();
	const player = useMemo(
		() =>
			new VoiceNotePlayer({
				audioPlayer,
				fileStore,
				audioFocus,
				onError: () => showToast({ message: t("playbackFailed"), tone: "error" }),
			}),
		[audioPlayer, fileStore, audioFocus, t],
	);
	useStopOnLeave(player);
	return player;
}

/** Returns the position in seconds while `audioPath` plays, and otherwise null. */
export function usePlaybackPosition(player: VoiceNotePlayer, audioPath: string): number | null {
	return useStore(player.playbackStore, (playback) =>
		playback?.audioPath === audioPath ? playback.positionSec : null,
	);
}
