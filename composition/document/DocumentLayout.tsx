import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import type { DocumentSession } from "@/features/editor/hooks/useDocumentSession";
import { NoteButton } from "@/features/voice-notes/components/NoteButton";
import { useVoiceChips } from "@/features/voice-notes/hooks/useVoiceChips";
import { SaveFailureNotice } from "@/shared/autosave/SaveFailureNotice";
import { Screen } from "@/ui/molecules/Screen";
import { ToolbarButton } from "@/ui/molecules/ToolbarButton";
import { AnswerLayer } from "../reader/AnswerLayer";
import type { DocumentWorksheet } from "../reader/useDocumentWorksheet";
import { WritingArea } from "../writing/WritingArea";

interface DocumentLayoutProps {
	session: DocumentSession;
	worksheet: DocumentWorksheet;
	topBar?: ReactNode;
	isPredictorHidden?: boolean;
	renderMenu(menuProps: { isVisible: boolean; onClose(): void }): ReactNode;
}

/** A document with its worksheet, tools and toolbar, in or out of an exam. */
export function DocumentLayout({
	session,
	worksheet,
	topBar,
	isPredictorHidden,
	renderMenu,
}: DocumentLayoutProps): ReactElement {
	const { t } = useTranslation("editor");
	const { editor, isReadOnly } = session;
	useVoiceChips(editor.bridge, session.details.id);
	const [isMenuOpen, setIsMenuOpen] = useState(false);

	/** Every menu action sees saved text and complete writing events. */
	async function openMenu(): Promise<void> {
		editor.blur();
		await editor.flush();
		setIsMenuOpen(true);
	}

	return (
		<AnswerLayer
			reader={worksheet.reader}
			recordEvent={worksheet.recordAnswerEvent}
			editorRef={worksheet.answerEditorRef}
		>
			<Screen isFullBleed hasOwnBottomInset>
				{topBar}
				<SaveFailureNotice autosave={session.autosave} />
				<WritingArea
					editor={editor}
					recordEvent={session.recordEvent}
					isReadOnly={isReadOnly || worksheet.isFullScreen}
					isPredictorHidden={isPredictorHidden}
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
				{renderMenu({ isVisible: isMenuOpen, onClose: () => setIsMenuOpen(false) })}
			</Screen>
		</AnswerLayer>
	);
}
