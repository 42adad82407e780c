import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { FindBar } from "@/features/editor/components/FindBar";
import { useDocumentSession } from "@/features/editor/hooks/useDocumentSession";
import { useEditorExit } from "@/features/editor/hooks/useEditorExit";
import type { DocumentDraft } from "@/features/editor/services/DocumentDraft";
import { NoteButton } from "@/features/voice-notes/components/NoteButton";
import { useVoiceChips } from "@/features/voice-notes/hooks/useVoiceChips";
import { SaveFailureNotice } from "@/shared/autosave/SaveFailureNotice";
import { Screen } from "@/ui/molecules/Screen";
import { ToolbarButton } from "@/ui/molecules/ToolbarButton";
import { AnswerLayer } from "../reader/AnswerLayer";
import { useDocumentWorksheet } from "../reader/useDocumentWorksheet";
import { WritingArea } from "../writing/WritingArea";
import { DocumentMenu } from "./DocumentMenu";
import { DocumentTopBar } from "./DocumentTopBar";

export function DocumentEditor({ draft }: { draft: DocumentDraft }): ReactElement {
	const { t } = useTranslation("editor");
	const session = useDocumentSession(draft);
	const { editor, isReadOnly } = session;
	const exitScreen = useEditorExit(editor);
	useVoiceChips(editor.bridge, session.details.id);
	const worksheet = useDocumentWorksheet(session);
	const [isMenuOpen, setIsMenuOpen] = useState(false);
	const [isFindOpen, setIsFindOpen] = useState(false);

	/** Every menu action sees saved text and complete writing events. */
	async function openMenu(): Promise<void> {
		editor.blur();
		await editor.flush();
		setIsMenuOpen(true);
	}

	return (
		<AnswerLayer reader={worksheet.reader} recordEvent={worksheet.recordAnswerEvent}>
			<Screen isFullBleed hasOwnBottomInset>
				{isFindOpen ? (
					<FindBar editor={editor} canReplace={!isReadOnly} onClose={() => setIsFindOpen(false)} />
				) : (
					<DocumentTopBar session={session} onBack={exitScreen} />
				)}
				<SaveFailureNotice autosave={session.autosave} />
				<WritingArea
					editor={editor}
					recordEvent={session.recordEvent}
					isReadOnly={isReadOnly || worksheet.isFullScreen}
					isPredictorHidden={isFindOpen}
					renderPage={worksheet.renderPage}
					noteButton={<NoteButton session={session} />}
					barChoiceStorage={{ initialChoice: session.details, saveChoice: session.updateColumns }}
					toolbarButtons={
						<>
							{worksheet.toolbarButton}
							<ToolbarButton icon="dots-horizontal" label={t("toolbar.menu")} onPress={openMenu} />
						</>
					}
				/>
				<DocumentMenu
					session={session}
					isVisible={isMenuOpen}
					onClose={() => setIsMenuOpen(false)}
					onFind={() => setIsFindOpen(true)}
				/>
			</Screen>
		</AnswerLayer>
	);
}
