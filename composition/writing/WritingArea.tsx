import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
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
import { Toolbar } from "@/ui/molecules/Toolbar";
import { WIDE_LAYOUT_MIN_WIDTH } from "@/ui/tokens/layout";
import { EditorPredictor } from "./EditorPredictor";
import { KeyboardSpacer } from "./KeyboardSpacer";
import { styles } from "./WritingArea.styles";

interface WritingAreaProps {
	editor: EditorController;
	/** Must keep its identity between renders. */
	recordEvent: RecordWritingEvent;
	/** Hides every tool that changes the text. */
	isReadOnly?: boolean;
	/** Lays out the page with its overlays. Moving `page` to another parent restarts the WebView. */
	renderPage?(page: ReactElement): ReactNode;
	/** The voice note button, where the text can hold one. */
	noteButton?: ReactNode;
	/** ToolbarButtons after those of the writing tools. */
	toolbarButtons?: ReactNode;
	/** Without it, the chosen bar and tab last until the screen closes. */
	barChoiceStorage?: BarChoiceStorage;
}

/** The page with its writing tools and lower toolbar. Its Screen needs `hasOwnBottomInset`. */
export function WritingArea({
	editor,
	recordEvent,
	isReadOnly,
	renderPage,
	noteButton,
	toolbarButtons,
	barChoiceStorage,
}: WritingAreaProps): ReactElement {
	const { t } = useTranslation("editor");
	const allowedTools = useAllowedTools();
	const isWide = useWindowDimensions().width >= WIDE_LAYOUT_MIN_WIDTH;
	const hasVocabBars = allowedTools.vocab && !isReadOnly;
	const barDock = useBarDock({ editor, isEnabled: hasVocabBars, storage: barChoiceStorage });
	const readBack = useReadBack(editor, recordEvent);
	const dictation = useDictation(editor);
	const canPredict = allowedTools.prediction && !isReadOnly;

	const page = (
		<View style={styles.page}>
			<EditorPage editor={editor} />
			{canPredict && (
				<EditorPredictor editor={editor} recordEvent={recordEvent} barEntries={barDock.selection.entries} />
			)}
			{allowedTools.spell && !isReadOnly && (
				<SpellingSupport barEntries={barDock.selection.entries} editor={editor} recordEvent={recordEvent} />
			)}
		</View>
	);
	return (
		<>
			<View style={[styles.fill, isWide && styles.wideMargins]}>{renderPage ? renderPage(page) : page}</View>
			<DictationPreview dictation={dictation} />
			<Toolbar label={t("toolbar.label")}>
				{allowedTools.speech && <SpeakButton readBack={readBack} />}
				{canPredict && <PredictButton />}
				{allowedTools.dictation && !isReadOnly && <DictateButton dictation={dictation} />}
				{allowedTools.isUnrestricted && !isReadOnly && noteButton}
				{hasVocabBars && <WordsButton dock={barDock} />}
				{toolbarButtons}
			</Toolbar>
			{barDock.isVisible ? (
				<VocabBarPanel dock={barDock} target={editor} onWordPreviewed={() => recordEvent("word_previewed")} />
			) : (
				<KeyboardSpacer />
			)}
		</>
	);
}
