import { type ReactElement, type Ref, useEffect, useImperativeHandle } from "react";
import { useTranslation } from "react-i18next";
import { HistoryButtons } from "@/features/editor/components/HistoryButtons";
import { useEditor } from "@/features/editor/hooks/useEditor";
import type { EditorController } from "@/features/editor/services/EditorController";
import { QuestionLayout } from "@/features/reader/components/QuestionLayout";
import { useAnswerEventRecorder } from "@/features/reader/hooks/useAnswerEventRecorder";
import { useFieldQuery } from "@/features/reader/hooks/useFieldQuery";
import type { ReaderSession } from "@/features/reader/hooks/useReaderSession";
import { SaveFailureNotice } from "@/shared/autosave/SaveFailureNotice";
import type { RecordWritingEvent } from "@/shared/events/useWritingEventRecorder";
import { useScreenBackButton } from "@/shared/navigation/useScreenBackButton";
import type { AnswerField } from "@/shared/pdf/messages";
import { createPlainBody, getPlainText } from "@/shared/text/richText";
import { IconButton } from "@/ui/atoms/IconButton";
import { Screen } from "@/ui/molecules/Screen";
import { ScreenHeader } from "@/ui/molecules/ScreenHeader";
import { ToolbarButton } from "@/ui/molecules/ToolbarButton";
import { CollapsibleHeader } from "../writing/CollapsibleHeader";
import { WritingArea } from "../writing/WritingArea";
import { useAnswerBarStorage } from "./useAnswerBarStorage";

interface AnswerEditorProps {
	reader: ReaderSession;
	field: AnswerField;
	editorRef?: Ref<EditorController>;
	/** Receives the writing events instead of the PDF's own Document. */
	recordEvent?: RecordWritingEvent;
}

/** Edits one text field or answer box at full size, below its question, with every writing tool. */
export function AnswerEditor({ reader, field, editorRef, ...props }: AnswerEditorProps): ReactElement {
	const { t } = useTranslation(["reader", "common"]);
	const { answers, autosave, playback } = reader;
	const recordOwnEvent = useAnswerEventRecorder(reader);
	const recordEvent = props.recordEvent ?? recordOwnEvent;
	const barChoiceStorage = useAnswerBarStorage(reader);
	const editor = useEditor({
		contentId: field.fieldName,
		initialBody: createPlainBody(answers.getValue(field)),
		isPlainText: true,
		autoFocus: true,
		label: t("answer.title"),
		placeholder: t("viewer.writeAnswer"),
		recordEvent,
		onChange: (body, fieldName) => answers.setText(fieldName, getPlainText(body)),
		onFlush: () => autosave.flush(),
	});
	useImperativeHandle(editorRef, () => editor, [editor]);
	const previousField = useFieldQuery(reader, field, (page) => page.findAdjacentField(field, -1));
	const nextField = useFieldQuery(reader, field, (page) => page.findAdjacentField(field, 1));
	useEffect(() => playback.reading.stop(), [playback]);

	async function closeEditor(): Promise<void> {
		editor.blur();
		await editor.flush();
		answers.closeField();
	}

	useScreenBackButton(closeEditor);
	return (
		<Screen isFullBleed hasOwnBottomInset>
			<CollapsibleHeader>
				<ScreenHeader
					title={t("answer.title")}
					subtitle={t("answer.page", { number: field.pageIndex + 1 })}
					onBack={closeEditor}
				>
					<HistoryButtons editor={editor} />
					<IconButton
						icon="chevron-up"
						iconSize={28}
						label={t("answer.previous")}
						isDisabled={!previousField}
						onPress={() => previousField && answers.activateField(previousField)}
					/>
					<IconButton
						icon="chevron-down"
						iconSize={28}
						label={t("answer.next")}
						isDisabled={!nextField}
						onPress={() => nextField && answers.activateField(nextField)}
					/>
				</ScreenHeader>
			</CollapsibleHeader>
			<SaveFailureNotice autosave={autosave} />
			<WritingArea
				editor={editor}
				recordEvent={recordEvent}
				barChoiceStorage={barChoiceStorage}
				renderPage={(page) => (
					<QuestionLayout reader={reader} field={field}>
						{page}
					</QuestionLayout>
				)}
				toolbarButtons={<ToolbarButton icon="check" label={t("common:done")} onPress={closeEditor} />}
			/>
		</Screen>
	);
}
