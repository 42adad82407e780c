import { useEffect, useState } from "react";
import { useSettingsStore } from "@/shared/settings/useSettings";
import { useSpeech } from "@/shared/speech/SpeechProvider";
import { getReadBackText } from "../model/readBack";
import { CellTextTarget } from "../services/CellTextTarget";
import type { WorkspaceEditor } from "../services/WorkspaceEditor";

interface CellTextEditing {
	target: CellTextTarget;
	finishEditing(): void;
}

/** Connects one text edit to the selected cell and to read-back. */
export function useCellTextTarget(editor: WorkspaceEditor, initialText: string): CellTextEditing {
	const speech = useSpeech();
	const settingsStore = useSettingsStore();

	function speakCompletedText(textBeforeCaret: string): void {
		const text = getReadBackText(textBeforeCaret, settingsStore.getState());
		if (text) speech.enqueue({ text });
	}

	const [originalText] = useState(initialText);
	const [target] = useState(() => new CellTextTarget(originalText, speakCompletedText));
	useEffect(
		() =>
			target.store.subscribe(({ text }, previous) => {
				if (text !== previous.text) editor.changeText(text);
			}),
		[target, editor],
	);

	return {
		target,
		finishEditing: () => {
			// Done completes a last sentence, as a space would.
			if (target.getText() !== originalText) speakCompletedText(`${target.getText()} `);
			editor.setMode("select");
		},
	};
}
