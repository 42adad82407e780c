import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ToolbarButton } from "@/ui/molecules/ToolbarButton";
import { type NoteDocument, useNoteInsertion } from "../hooks/useNoteInsertion";
import { RecorderSheet } from "./RecorderSheet";

/** Records a voice note into the open document. */
export function NoteButton({ session }: { session: NoteDocument }): ReactElement {
	const { t } = useTranslation("voiceNotes");
	const insertNote = useNoteInsertion(session);
	const [isOpen, setIsOpen] = useState(false);

	function openRecorder(): void {
		// A flush also ends dictation.
		void session.editor.flush();
		setIsOpen(true);
	}

	return (
		<>
			<ToolbarButton icon="waveform" label={t("toolbarLabel")} onPress={openRecorder} />
			<RecorderSheet isVisible={isOpen} onClose={() => setIsOpen(false)} onAccept={insertNote} />
		</>
	);
}
