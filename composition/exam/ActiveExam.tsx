import { type ReactElement, useMemo } from "react";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";
import type { ExamSession } from "@/db/schema/examSessions";
import { useDocumentDraft } from "@/features/editor/hooks/useDocumentDraft";
import { useDocumentSession } from "@/features/editor/hooks/useDocumentSession";
import type { DocumentDraft } from "@/features/editor/services/DocumentDraft";
import { useExamEnd } from "@/features/exam/hooks/useExamEnd";
import { useScreenBackButton } from "@/shared/navigation/useScreenBackButton";
import { Screen } from "@/ui/molecules/Screen";
import { DocumentLayout } from "../document/DocumentLayout";
import { useDocumentWorksheet } from "../reader/useDocumentWorksheet";
import { useOpenField } from "../reader/useOpenField";
import { ExamMenu } from "./ExamMenu";
import { ExamTopBar } from "./ExamTopBar";

function ExamEditor({
	examSession,
	draft,
}: {
	examSession: ExamSession;
	draft: DocumentDraft;
}): ReactElement {
	const session = useDocumentSession(draft);
	const worksheet = useDocumentWorksheet(session);
	const { isWriting } = useOpenField(worksheet.reader);
	const requestEnd = useExamEnd(examSession, saveScript);
	// The outer Screen applies the other insets, so that the banner stays above the answer editor's Screen.
	const { bottom } = useSafeAreaInsets();
	const innerInsets = useMemo(() => ({ top: 0, left: 0, right: 0, bottom }), [bottom]);
	// Without a handler, Android's Back button would close the app.
	useScreenBackButton(blurEditors);

	function blurEditors(): void {
		session.editor.blur();
		worksheet.answerEditorRef.current?.blur();
	}

	async function saveScript(): Promise<boolean> {
		await Promise.all([session.editor.flush(), worksheet.answerEditorRef.current?.flush()]);
		return session.autosave.flush() && (worksheet.reader?.autosave.flush() ?? true);
	}

	function handleEnd(): void {
		blurEditors();
		void requestEnd();
	}

	return (
		<Screen isFullBleed hasOwnBottomInset>
			<ExamTopBar
				startedAt={examSession.startedAt}
				editor={isWriting || worksheet.isFullScreen ? null : session.editor}
				onEnd={handleEnd}
			/>
			<SafeAreaInsetsContext value={innerInsets}>
				<DocumentLayout
					session={session}
					worksheet={worksheet}
					renderMenu={(menuProps) => <ExamMenu {...menuProps} session={session} onEnd={handleEnd} />}
				/>
			</SafeAreaInsetsContext>
		</Screen>
	);
}

export function ActiveExam({ examSession }: { examSession: ExamSession }): ReactElement {
	const { id, documentId } = examSession;
	const draft = useDocumentDraft({ documentId });
	if (!draft) throw new Error(`examSessionId ${id} refers to missing documentId ${documentId}`);
	return <ExamEditor examSession={examSession} draft={draft} />;
}
