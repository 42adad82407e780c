import { useMemo } from "react";
import { usePlatform } from "@/platform/PlatformContext";
import { useStopOnLeave } from "@/shared/audio/useStopOnLeave";
import { useVoiceNotePlayer } from "@/shared/audio/useVoiceNotePlayer";
import type { VoiceNotePlayer } from "@/shared/audio/VoiceNotePlayer";
import { useSpeech } from "@/shared/speech/SpeechProvider";
import { type MapCell, updateCell } from "../model/mindMap";
import type { WorkspaceEditor } from "../services/WorkspaceEditor";

/** Keeps its identity between renders, so memoised cells can take it as a prop. */
export interface CellCommands {
	editor: WorkspaceEditor;
	player: VoiceNotePlayer;
	/** Plays a voice note, or speaks any other cell's text. */
	speakCell(cell: MapCell): void;
	handlePress(cell: MapCell): void;
	handleLongPress(cell: MapCell): void;
	setLocked(cell: MapCell, locked: boolean): void;
}

export function useCellCommands(editor: WorkspaceEditor): CellCommands {
	const { haptics } = usePlatform();
	const speech = useSpeech();
	const player = useVoiceNotePlayer();
	useStopOnLeave(speech);

	return useMemo(() => {
		function speakCell(cell: MapCell): void {
			const voiceNote = editor.findVoiceNote(cell);
			if (voiceNote) void player.togglePlayback(voiceNote.audioPath);
			else if (cell.text) speech.speakNow({ text: cell.text });
		}

		/** The first tap selects. The second edits, or speaks a locked cell. Every tap on a voice note toggles playback. */
		function handlePress(cell: MapCell): void {
			const { mode, selectedCellId } = editor.store.getState();
			const isSelected = cell.id === selectedCellId;
			if (mode === "link") editor.toggleLinkTo(cell.id);
			if (mode === "link" || (isSelected && mode === "edit")) return;
			const shouldSpeak = cell.kind === "voice" || (isSelected && cell.locked);
			editor.selectCell(cell.id, isSelected && !shouldSpeak ? "edit" : "select");
			if (shouldSpeak) speakCell(cell);
		}

		function handleLongPress(cell: MapCell): void {
			haptics.playFeedback("longPress");
			editor.selectCell(cell.id, cell.locked ? "unlock" : "select");
		}

		function setLocked(cell: MapCell, locked: boolean): void {
			haptics.playFeedback(locked ? "lock" : "unlock");
			editor.applyEdit((map) => updateCell(map, cell.id, { locked }));
			editor.selectCell(cell.id);
		}

		return { editor, player, speakCell, handlePress, handleLongPress, setLocked };
	}, [editor, player, haptics, speech]);
}
