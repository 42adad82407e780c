import type { ReactElement, ReactNode, Ref } from "react";
import { StyleSheet, View } from "react-native";
import type { EditorController } from "@/features/editor/services/EditorController";
import { ChoiceSheet } from "@/features/reader/components/ChoiceSheet";
import type { ReaderSession } from "@/features/reader/hooks/useReaderSession";
import type { RecordWritingEvent } from "@/shared/events/useWritingEventRecorder";
import { AnswerEditor } from "./AnswerEditor";
import { styles } from "./reader.styles";
import { useOpenField } from "./useOpenField";

interface AnswerLayerProps {
	reader: ReaderSession | null;
	/** Receives the answers' writing events instead of the PDF's own Document. */
	recordEvent?: RecordWritingEvent;
	/** Holds the editor of the open field. */
	editorRef?: Ref<EditorController>;
	/** The screen that shows the PDF. It stays mounted below the editor. */
	children: ReactNode;
}

/** Covers a screen with the editor of the open field. */
export function AnswerLayer({ reader, recordEvent, editorRef, children }: AnswerLayerProps): ReactElement {
	const { field, isWriting } = useOpenField(reader);
	return (
		<View style={styles.fill}>
			<View aria-hidden={isWriting} collapsable={false} style={styles.fill}>
				{children}
			</View>
			{reader && field && isWriting && (
				<View style={StyleSheet.absoluteFill}>
					<AnswerEditor reader={reader} field={field} editorRef={editorRef} recordEvent={recordEvent} />
				</View>
			)}
			{reader && <ChoiceSheet answers={reader.answers} field={isWriting ? null : field} />}
		</View>
	);
}
