import { useState } from "react";
import { findAnswerDocumentId } from "@/db/repositories/answers";
import { findDocumentDetails, updateDocument } from "@/db/repositories/documents";
import type { ReaderSession } from "@/features/reader/hooks/useReaderSession";
import { ensureAnswerDocument } from "@/features/reader/services/answerStorage";
import type { BarChoiceStorage } from "@/features/vocabulary/hooks/useBarDock";
import { usePlatform } from "@/platform/PlatformContext";

/** Keeps the bar of a PDF's answers in the PDF's own Document. */
export function useAnswerBarStorage({ worksheet }: ReaderSession): BarChoiceStorage {
	const services = usePlatform();
	const { database } = services;
	const [details] = useState(() => {
		const documentId = findAnswerDocumentId(database, worksheet.id);
		return documentId ? findDocumentDetails(database, worksheet.profileId, documentId) : undefined;
	});
	return {
		initialChoice: details ?? { vocabBarId: null, vocabTabId: null },
		saveChoice: (choice) => updateDocument(database, ensureAnswerDocument(services, worksheet), choice),
	};
}
