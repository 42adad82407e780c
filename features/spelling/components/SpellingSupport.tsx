import { type ReactElement, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import type { RecordWritingEvent } from "@/shared/events/useWritingEventRecorder";
import { useSpellChecker } from "@/shared/spelling/useSpellChecker";
import { useSheetPlacement } from "../hooks/useSheetPlacement";
import { useSpellingSession } from "../hooks/useSpellingSession";
import { useUserWordActions } from "../hooks/useUserWordActions";
import type { SpellingEditor } from "../model/SpellingEditor";
import { CorrectionsSheet } from "./CorrectionsSheet";

interface SpellingSupportProps {
	editor: SpellingEditor;
	/** The open vocabulary bar's entries. Must keep its identity until they change. */
	barEntries?: readonly string[];
	recordEvent: RecordWritingEvent;
	/** Must keep its identity between renders. */
	onSheetToggle(isOpen: boolean): void;
}

/** Underlines and corrects the editor's text while mounted. Its parent must be the view that holds the page. */
export function SpellingSupport({
	editor,
	barEntries,
	recordEvent,
	onSheetToggle,
}: SpellingSupportProps): ReactElement {
	const { bridge } = editor;
	const isEditorLoaded = useStore(editor.store, ({ status }) => status === "loaded");
	const checker = useSpellChecker(barEntries, isEditorLoaded);
	const { word, isWordSelected, ignoreWord } = useSpellingSession(editor, checker);
	const { pageRef, measurePage, maxHeight } = useSheetPlacement(editor, isWordSelected);
	const { addWord } = useUserWordActions();
	useEffect(() => {
		if (!isWordSelected) return;
		onSheetToggle(true);
		return () => onSheetToggle(false);
	}, [isWordSelected, onSheetToggle]);

	async function addSelectedWord(text: string): Promise<void> {
		if (await addWord(text.replace(/['’]s$/i, ""))) bridge.send({ type: "acceptSelectedWord" });
	}

	return (
		<View
			ref={pageRef}
			collapsable={false}
			pointerEvents="none"
			onLayout={measurePage}
			style={StyleSheet.absoluteFill}
		>
			{word && checker && (
				<CorrectionsSheet
					isVisible={isWordSelected}
					word={word}
					checker={checker}
					maxHeight={maxHeight}
					onPreview={() => recordEvent("word_previewed")}
					onReplace={(text) => bridge.send({ type: "replaceSelectedWord", text })}
					onIgnore={ignoreWord}
					onAdd={() => void addSelectedWord(word.text)}
					onSkip={() => bridge.send({ type: "skipSelectedWord" })}
					onClose={() => bridge.send({ type: "cancelSpellingSelection" })}
				/>
			)}
		</View>
	);
}
