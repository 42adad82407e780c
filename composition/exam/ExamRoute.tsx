import { type ReactElement, useState } from "react";
import { CopiedTextsProvider } from "@/features/editor/components/CopiedTextsProvider";
import { useActiveExamSession } from "@/features/exam/hooks/useExamSession";
import { ActiveExam } from "./ActiveExam";
import { FinishedExam } from "./FinishedExam";

/** Shows the active exam, and its record once it has ended. */
export function ExamRoute(): ReactElement | null {
	const examSession = useActiveExamSession();
	const [documentId, setDocumentId] = useState(examSession?.documentId);
	if (examSession && examSession.documentId !== documentId) setDocumentId(examSession.documentId);
	if (examSession)
		return (
			<CopiedTextsProvider key={examSession.id}>
				<ActiveExam examSession={examSession} />
			</CopiedTextsProvider>
		);
	return documentId ? <FinishedExam documentId={documentId} /> : null;
}
