import { useSyncExternalStore } from "react";
import type { ReaderSession } from "@/features/reader/hooks/useReaderSession";
import type { AnswerField } from "@/shared/pdf/messages";

interface OpenField {
	field: AnswerField | null;
	/** True while the answer editor covers the screen. A dropdown opens a sheet instead. */
	isWriting: boolean;
}

const subscribeToNothing = () => () => undefined;

export function useOpenField(reader: ReaderSession | null): OpenField {
	const store = reader?.canAnswer ? reader.answers.openFieldStore : undefined;
	const field = useSyncExternalStore(
		store?.subscribe ?? subscribeToNothing,
		() => store?.getState().field ?? null,
	);
	return { field, isWriting: field !== null && field.kind !== "dropdown" };
}
