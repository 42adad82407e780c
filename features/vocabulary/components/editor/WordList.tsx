import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type Animated from "react-native-reanimated";
import type { AnimatedRef } from "react-native-reanimated";
import Sortable from "react-native-sortables";
import { normaliseWord } from "@/shared/text/words";
import { EmptyState } from "@/ui/molecules/EmptyState";
import type { BarEditor } from "../../hooks/useBarEditor";
import { useEntryCorrection } from "../../hooks/useEntryCorrection";
import { useWordActions } from "../../hooks/useWordActions";
import { useStyles } from "./WordList.styles";
import { WordRow } from "./WordRow";
import { WordSheet } from "./WordSheet";

interface WordListProps {
	editor: BarEditor;
	/** The scroll view that a drag scrolls near its edges. */
	scrollRef: AnimatedRef<Animated.ScrollView>;
}

/** The selected tab's words, reordered by dragging a handle. */
export function WordList({ editor, scrollRef }: WordListProps): ReactElement {
	const { t } = useTranslation("vocabulary");
	const styles = useStyles();
	const { deleteWord } = useWordActions(editor);
	const findCorrection = useEntryCorrection();
	const [sheet, setSheet] = useState<{ word: string; isVisible: boolean } | null>(null);
	const { tab, draft, applyEdit } = editor;
	const otherTabNamesByWord = new Map(
		draft.tabs
			.filter(({ id }) => id !== tab.id)
			.flatMap(({ name, words }) => words.map((word) => [normaliseWord(word), name])),
	);

	if (tab.words.length === 0)
		return (
			<EmptyState
				image="playlist-plus"
				tileColour={tab.colour}
				title={t("word.emptyTitle")}
				message={t("word.emptyMessage")}
			/>
		);
	return (
		<View style={styles.card}>
			<Sortable.Grid
				data={tab.words}
				// The library indexes plain objects by key, where a word such as "constructor" would be inherited.
				keyExtractor={(word) => `word:${word}`}
				customHandle
				dragActivationDelay={0}
				activeItemScale={1.02}
				inactiveItemOpacity={1}
				overDrag="vertical"
				itemEntering={null}
				itemExiting={null}
				scrollableRef={scrollRef}
				onDragEnd={({ data }) => applyEdit({ type: "orderWords", tabId: tab.id, order: data })}
				renderItem={({ item: word, index }) => (
					<WordRow
						word={word}
						hasDivider={index > 0}
						correction={findCorrection(word)}
						otherTabName={otherTabNamesByWord.get(normaliseWord(word))}
						onEdit={() => setSheet({ word, isVisible: true })}
						onDelete={() => deleteWord(word)}
					/>
				)}
			/>
			{sheet && (
				<WordSheet {...sheet} editor={editor} onClose={() => setSheet({ ...sheet, isVisible: false })} />
			)}
		</View>
	);
}
