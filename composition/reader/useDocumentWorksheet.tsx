import { useIsFocused } from "@react-navigation/native";
import { type ReactElement, type RefObject, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import type { DocumentSession } from "@/features/editor/hooks/useDocumentSession";
import type { EditorController } from "@/features/editor/services/EditorController";
import { ReaderMenu } from "@/features/reader/components/ReaderMenu";
import { WorksheetPicker } from "@/features/reader/components/WorksheetPicker";
import { WorksheetSplit } from "@/features/reader/components/WorksheetSplit";
import { type ReaderSession, useReaderSession } from "@/features/reader/hooks/useReaderSession";
import { useBackButton } from "@/platform/useBackButton";
import { applyStorageChange } from "@/shared/data/applyStorageChange";
import type { RecordWritingEvent } from "@/shared/events/useWritingEventRecorder";
import { useAllowedTools } from "@/shared/tools/AllowedToolsContext";
import type { MenuAction } from "@/ui/molecules/MenuSheet";
import { ToolbarButton } from "@/ui/molecules/ToolbarButton";

export interface DocumentWorksheet {
	reader: ReaderSession | null;
	/** Holds the editor of the open answer. */
	answerEditorRef: RefObject<EditorController | null>;
	/** Set for an exam's document, which also receives the events of the paper's answers. */
	recordAnswerEvent: RecordWritingEvent | undefined;
	/** The worksheet covers the writer's page, so the writing tools do not apply. */
	isFullScreen: boolean;
	toolbarButton: ReactElement | null;
	renderPage(page: ReactElement, isCorrecting: boolean): ReactElement;
}

/** Connects a document to its worksheet: the Sheet button, the picker and the split view. */
export function useDocumentWorksheet(session: DocumentSession): DocumentWorksheet {
	const { t } = useTranslation("reader");
	const { details, editor, isReadOnly } = session;
	const reader = useReaderSession(details.worksheetId, isReadOnly);
	const answerEditorRef = useRef<EditorController>(null);
	const canChange = useAllowedTools().isUnrestricted && !isReadOnly;
	const [layout, setLayout] = useState<"closed" | "split" | "fullScreen">("split");
	const [openSheet, setOpenSheet] = useState<"picker" | "menu" | null>(null);
	const isOpen = reader !== null && layout !== "closed";
	const isFullScreen = isOpen && layout === "fullScreen";
	const closeSheet = (): void => setOpenSheet(null);
	useBackButton(useIsFocused() && isFullScreen, () => setLayout("split"));

	function attachWorksheet(worksheetId: string | null): void {
		// Unsaved answers keep their worksheet open, below the notice of the failure.
		if (reader?.autosave.flush() !== false)
			void applyStorageChange(() => session.updateColumns({ worksheetId }));
		setLayout("split");
	}

	function toggleWorksheet(): void {
		reader?.playback.reading.pause();
		reader?.answers.deselectBox();
		if (reader) setLayout(isOpen ? "closed" : "split");
		else setOpenSheet("picker");
	}

	function toggleFullScreen(): void {
		editor.blur();
		setLayout(isFullScreen ? "split" : "fullScreen");
	}

	const actions: MenuAction[] = [
		{ icon: "swap-horizontal", label: t("worksheet.change"), onPress: () => setOpenSheet("picker") },
		{
			icon: "link-off",
			label: t("worksheet.remove"),
			description: t("worksheet.removeHint"),
			onPress: () => attachWorksheet(null),
		},
	];
	return {
		reader,
		answerEditorRef,
		recordAnswerEvent: details.examSessionId ? session.recordEvent : undefined,
		isFullScreen,
		toolbarButton:
			reader || canChange ? (
				<ToolbarButton
					icon="book-open-outline"
					label={t("worksheet.button")}
					isActive={isOpen}
					isPanelToggle
					onPress={toggleWorksheet}
				/>
			) : null,
		renderPage: (page, isCorrecting) => (
			<>
				<WorksheetSplit
					reader={reader}
					isOpen={isOpen}
					isPageExpanded={isCorrecting}
					isFullScreen={isFullScreen}
					onToggleFullScreen={toggleFullScreen}
					onOpenMenu={() => setOpenSheet("menu")}
				>
					{page}
				</WorksheetSplit>
				{reader && (
					<ReaderMenu
						reader={reader}
						actions={canChange ? actions : []}
						isVisible={openSheet === "menu"}
						onClose={closeSheet}
					/>
				)}
				{canChange && (
					<WorksheetPicker
						isVisible={openSheet === "picker"}
						onSelect={attachWorksheet}
						onClose={closeSheet}
					/>
				)}
			</>
		),
	};
}
