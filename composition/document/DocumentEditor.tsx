import { type ReactElement, useState } from "react";
import { DocumentHeader } from "@/features/editor/components/DocumentHeader";
import { FindBar } from "@/features/editor/components/FindBar";
import { useDocumentSession } from "@/features/editor/hooks/useDocumentSession";
import { useEditorExit } from "@/features/editor/hooks/useEditorExit";
import type { DocumentDraft } from "@/features/editor/services/DocumentDraft";
import { useExamSession } from "@/features/exam/hooks/useExamSession";
import { useDocumentWorksheet } from "../reader/useDocumentWorksheet";
import { DocumentLayout } from "./DocumentLayout";
import { DocumentMenu } from "./DocumentMenu";
import { DocumentTopBar } from "./DocumentTopBar";

export function DocumentEditor({ draft }: { draft: DocumentDraft }): ReactElement {
	const isExamScript = useExamSession(draft.detailsStore.getState().id)?.state === "ended";
	const session = useDocumentSession(draft, isExamScript);
	const { editor, isReadOnly } = session;
	const exitScreen = useEditorExit(editor);
	const worksheet = useDocumentWorksheet(session);
	const [isFindOpen, setIsFindOpen] = useState(false);

	const topBar = isFindOpen ? (
		<FindBar editor={editor} canReplace={!isReadOnly} onClose={() => setIsFindOpen(false)} />
	) : (
		<DocumentTopBar
			editor={isReadOnly ? null : editor}
			renderHeader={(editingButtons) => (
				<DocumentHeader session={session} onBack={exitScreen}>
					{editingButtons}
				</DocumentHeader>
			)}
		/>
	);
	return (
		<DocumentLayout
			session={session}
			worksheet={worksheet}
			topBar={topBar}
			isPredictorHidden={isFindOpen}
			renderMenu={(menuProps) => (
				<DocumentMenu
					{...menuProps}
					session={session}
					isExamScript={isExamScript}
					onFind={() => setIsFindOpen(true)}
				/>
			)}
		/>
	);
}
