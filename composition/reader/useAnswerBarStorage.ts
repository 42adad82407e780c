import { useState } from "react";
import { findDocumentDetails, updateDocument } from "@/db/repositories/documents";
import type { ReaderSession } from "@/features/reader/hooks/useReaderSession";
import { ensureAnswerDocument } from "@/features/reader/services/answerStorage";
import type { BarChoiceStorage } from "@/features/vocabulary/hooks/useBarDock";
import { usePlatform } from "@/platform/PlatformContext";

/** Keeps the bar of a PDF's answers in the PDF's own Document. */
export function useAnswerBarStorage({ worksheet, answerDocumentId }: ReaderSession): BarChoiceStorage {
	const { database } = usePlatform();
	const [details] = useState(() => findDocumentDetails(database, worksheet.profileId, answerDocumentId));
	return {
		initialChoice: details ?? { vocabBarId: null, vocabTabId: null },
		saveChoice: (choice) => {
			ensureAnswerDocument(database, worksheet, answerDocumentId);
			updateDocument(database, answerDocumentId, choice);
		},
	};
}
