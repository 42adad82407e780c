import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { DictateButton } from "@/features/dictation/components/DictateButton";
import { DictationPreview } from "@/features/dictation/components/DictationPreview";
import { useDictation } from "@/features/dictation/hooks/useDictation";
import { EditorPage } from "@/features/editor/components/EditorPage";
import { SpeakButton } from "@/features/editor/components/SpeakButton";
import { useReadBack } from "@/features/editor/hooks/useReadBack";
import type { EditorController } from "@/features/editor/services/EditorController";
import { PredictButton } from "@/features/prediction/components/PredictButton";
import { SpellingSupport } from "@/features/spelling/components/SpellingSupport";
import { VocabBarPanel } from "@/features/vocabulary/components/panel/VocabBarPanel";
import { WordsButton } from "@/features/vocabulary/components/panel/WordsButton";
import { type BarChoiceStorage, useBarDock } from "@/features/vocabulary/hooks/useBarDock";
import type { RecordWritingEvent } from "@/shared/events/useWritingEventRecorder";
import { useAllowedTools } from "@/shared/tools/AllowedToolsContext";
import { useIsWideLayout } from "@/ui/layout/useIsWideLayout";
import { useWindowShape } from "@/ui/layout/useWindowShape";
import { Toolbar } from "@/ui/molecules/Toolbar";
import { EditorPredictor } from "./EditorPredictor";
import { KeyboardSpacer } from "./KeyboardSpacer";
import { ToolErrorBoundary } from "./ToolErrorBoundary";
import { styles } from "./WritingArea.styles";

interface WritingAreaProps {
	editor: EditorController;
	/** Must keep its identity between renders. */
	recordEvent: RecordWritingEvent;
	/** Hides every tool that changes the text. */
	isReadOnly?: boolean;
	/** Set while the keyboard types into another field, such as Find. */
	isPredictorHidden?: boolean;
	/** Lays out the page with its overlays. Moving `page` to another parent restarts the WebView. */
	renderPage?(page: ReactElement, isCorrecting: boolean): ReactNode;
	/** The voice note button, where the text can hold one. */
	noteButton?: ReactNode;
	/** ToolbarButtons after those of the writing tools. */
	toolbarButtons?: ReactNode;
	/** Without it, the chosen bar and tab last until the screen closes. */
	barChoiceStorage?: BarChoiceStorage;
}

const NO_EDITING_TOOLS = { prediction: false, spell: false, vocab: false, dictation: false };

/** The page with its writing tools and lower toolbar. Its Screen needs `hasOwnBottomInset`. */
export function WritingArea({
	editor,
	recordEvent,
	isReadOnly,
	isPredictorHidden,
	renderPage,
	noteButton,
	toolbarButtons,
	barChoiceStorage,
}: WritingAreaProps): ReactElement {
	const { t } = useTranslation("editor");
	const allowedTools = useAllowedTools();
	const hasLoadFailed = useStore(editor.store, (state) => state.status === "failed");
	const canEdit = !isReadOnly && !hasLoadFailed;
	const tools = canEdit ? allowedTools : { ...allowedTools, ...NO_EDITING_TOOLS };
	const windowShape = useWindowShape();
	const isWide = useIsWideLayout();
	const readBack = useReadBack(editor, recordEvent);
	const dictation = useDictation(editor);
	const barDock = useBarDock({ editor, isEnabled: tools.vocab, storage: barChoiceStorage });
	const [isCorrecting, setIsCorrecting] = useState(false);
	const wordToolProps = { editor, recordEvent, barEntries: barDock.selection.entries };
	// A phone has room for the text and either the predictor or the bar.
	const isPredictorDisplaced = barDock.isVisible && windowShape !== "wide";
	const hasPredictor =
		tools.prediction &&
		!isPredictorHidden &&
		!isPredictorDisplaced &&
		!isCorrecting &&
		!dictation.isListening;

	const page = (
		<View style={styles.page}>
			<EditorPage editor={editor} />
			<ToolErrorBoundary editor={editor}>
				{hasPredictor && <EditorPredictor {...wordToolProps} />}
				{tools.spell && <SpellingSupport {...wordToolProps} onSheetToggle={setIsCorrecting} />}
			</ToolErrorBoundary>
		</View>
	);
	return (
		<>
			<View style={[styles.fill, isWide && styles.wideMargins]}>
				{renderPage ? renderPage(page, isCorrecting) : page}
			</View>
			<ToolErrorBoundary editor={editor}>
				<DictationPreview dictation={dictation} />
				<Toolbar label={t("toolbar.label")}>
					{tools.speech && <SpeakButton readBack={readBack} />}
					{tools.dictation && <DictateButton dictation={dictation} />}
					{tools.isUnrestricted && canEdit && noteButton}
					{tools.prediction && (
						<PredictButton isDisplaced={isPredictorDisplaced} onRestore={barDock.showKeyboard} />
					)}
					{tools.vocab && <WordsButton dock={barDock} />}
					{toolbarButtons}
				</Toolbar>
				{barDock.isVisible ? (
					<VocabBarPanel
						dock={barDock}
						target={editor}
						onWordPreviewed={() => recordEvent("word_previewed")}
					/>
				) : (
					<KeyboardSpacer />
				)}
			</ToolErrorBoundary>
		</>
	);
}
