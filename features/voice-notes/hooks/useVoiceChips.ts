import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { listVoiceNotes } from "@/db/repositories/media";
import type { VoiceNote } from "@/db/schema/media";
import { usePlatform } from "@/platform/PlatformContext";
import { formatDuration } from "@/shared/audio/formatDuration";
import { useVoiceNotePlayer } from "@/shared/audio/useVoiceNotePlayer";
import type { AppBridge } from "@/shared/editor/messages";
import { useAllowedTools } from "@/shared/tools/AllowedToolsContext";

/** Plays the notes whose chips are tapped in the page, and tells each chip what to show. */
export function useVoiceChips(bridge: AppBridge, documentId: string): void {
	const { t } = useTranslation("voiceNotes");
	const { database } = usePlatform();
	const player = useVoiceNotePlayer();
	const { isUnrestricted } = useAllowedTools();

	useEffect(() => {
		if (!isUnrestricted) return;
		let notes: VoiceNote[] = [];

		function findNote(voiceNoteId: string): VoiceNote | undefined {
			if (!notes.some((note) => note.id === voiceNoteId)) notes = listVoiceNotes(database, documentId);
			return notes.find((note) => note.id === voiceNoteId);
		}

		function updateChip(note: VoiceNote | undefined): void {
			if (!note) return;
			const playback = player.playbackStore.getState();
			const isPlaying = playback?.audioPath === note.audioPath;
			bridge.send({
				type: "setVoiceChip",
				voiceNoteId: note.id,
				isPlaying,
				timeText: formatDuration(isPlaying ? playback.positionSec : note.durationSec),
				label: t(isPlaying ? "chip.stop" : "chip.play", { duration: formatDuration(note.durationSec) }),
			});
		}

		const unsubscribeFromPage = bridge.subscribeAll({
			voiceChipMounted: ({ voiceNoteId }) => updateChip(findNote(voiceNoteId)),
			voiceChipToggled: ({ voiceNoteId }) => {
				const note = findNote(voiceNoteId);
				if (note) void player.togglePlayback(note.audioPath);
			},
		});
		const unsubscribeFromPlayer = player.playbackStore.subscribe((playback, previous) => {
			const changedPaths = [playback?.audioPath, previous?.audioPath];
			for (const note of notes) if (changedPaths.includes(note.audioPath)) updateChip(note);
		});
		return () => {
			unsubscribeFromPage();
			unsubscribeFromPlayer();
		};
	}, [bridge, database, documentId, isUnrestricted, player, t]);
}
