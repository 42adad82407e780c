import { type ReactElement, useCallback } from "react";
import { useStore } from "zustand";
import type { EditorController } from "@/features/editor/services/EditorController";
import { PredictorPanel } from "@/features/prediction/components/PredictorPanel";
import type { Rectangle } from "@/shared/editor/messages";
import type { RecordWritingEvent } from "@/shared/events/useWritingEventRecorder";
import { useSettings } from "@/shared/settings/useSettings";

interface EditorPredictorProps {
	editor: EditorController;
	recordEvent: RecordWritingEvent;
	barEntries?: readonly string[];
}

/** Floats the predictor over the editor's page, which scrolls the caret's line clear of it. */
export function EditorPredictor({ editor, ...sourceProps }: EditorPredictorProps): ReactElement | null {
	const isVisible = useSettings((settings) => settings.isPredictorVisible);
	const status = useStore(editor.store, (state) => state.status);
	const setObstruction = useCallback(
		(frame: Rectangle | null) => editor.setObstruction("predictor", frame),
		[editor],
	);
	if (!isVisible || status === "failed") return null;
	return (
		<PredictorPanel
			{...sourceProps}
			target={editor}
			isTargetReady={status === "loaded"}
			onFrameChange={setObstruction}
		/>
	);
}
