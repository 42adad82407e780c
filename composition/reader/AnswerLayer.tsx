import { type ReactElement, type ReactNode, useState, useSyncExternalStore } from "react";
import { StyleSheet, View } from "react-native";
import { ChoiceSheet } from "@/features/reader/components/ChoiceSheet";
import type { ReaderSession } from "@/features/reader/hooks/useReaderSession";
import type { BarChoiceStorage } from "@/features/vocabulary/hooks/useBarDock";
import type { RecordWritingEvent } from "@/shared/events/useWritingEventRecorder";
import { AnswerEditor } from "./AnswerEditor";
import { styles } from "./reader.styles";

interface AnswerLayerProps {
	reader: ReaderSession | null;
	/** Receives the answers' writing events instead of the PDF's own Document. */
	recordEvent?: RecordWritingEvent;
	/** The screen that shows the PDF. It stays mounted below the editor. */
	children: ReactNode;
}

const subscribeToNothing = () => () => undefined;

/** Covers a screen with the editor of the open field. */
export function AnswerLayer({ reader, recordEvent, children }: AnswerLayerProps): ReactElement {
	const store = reader?.canAnswer ? reader.answers.openFieldStore : undefined;
	const field = useSyncExternalStore(
		store?.subscribe ?? subscribeToNothing,
		() => store?.getState().field ?? null,
	);
	// The bar chosen for one answer stays chosen for the next.
	const [barChoice, setBarChoice] = useState<BarChoiceStorage["initialChoice"]>({
		vocabBarId: null,
		vocabTabId: null,
	});
	const isWriting = field !== null && field.kind !== "dropdown";
	return (
		<View style={styles.fill}>
			<View aria-hidden={isWriting} collapsable={false} style={styles.fill}>
				{children}
			</View>
			{reader && isWriting && (
				<View style={StyleSheet.absoluteFill}>
					<AnswerEditor
						reader={reader}
						field={field}
						recordEvent={recordEvent}
						barChoiceStorage={{ initialChoice: barChoice, saveChoice: setBarChoice }}
					/>
				</View>
			)}
			{reader && <ChoiceSheet answers={reader.answers} field={isWriting ? null : field} />}
		</View>
	);
}
