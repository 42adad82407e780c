import { type ReactElement, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, useWindowDimensions, View, type ViewStyle } from "react-native";
import type { RecordWritingEvent } from "@/shared/events/useWritingEventRecorder";
import { useWriterFont } from "@/shared/fonts/useWriterFont";
import type { LanguageData } from "@/shared/lexicon/languageData";
import { useSpeech } from "@/shared/speech/SpeechProvider";
import type { TextTarget } from "@/shared/text/TextTarget";
import { useAllowedTools } from "@/shared/tools/AllowedToolsContext";
import { WordTile } from "@/ui/molecules/WordTile";
import { estimateWordTileWidth } from "@/ui/molecules/wordLayout";
import { useSuggestions } from "../hooks/useSuggestions";
import type { Suggestion } from "../model/Predictor";
import { arrangeRows } from "../model/suggestionRows";
import { PanelMessage } from "./PanelMessage";
import { styles } from "./SuggestionTiles.styles";

export interface SuggestionSource {
	target: TextTarget;
	/** The words and phrases of the open vocabulary bar. */
	barEntries?: readonly string[];
	recordEvent?: RecordWritingEvent;
}

interface SuggestionTilesProps extends SuggestionSource {
	languageData: LanguageData;
	/** Without it, the words are one row that scrolls sideways. */
	gridWidth?: number;
}

/** The only part of the predictor that renders on a keystroke. */
export function SuggestionTiles({
	languageData,
	target,
	barEntries,
	recordEvent,
	gridWidth,
}: SuggestionTilesProps): ReactElement {
	const { t } = useTranslation("prediction");
	const suggestions = useSuggestions(languageData, target, barEntries);
	const font = useWriterFont();
	const { fontScale } = useWindowDimensions();
	const speech = useSpeech();
	const canSpeak = useAllowedTools().speech;
	const scrollViewRef = useRef<ScrollView>(null);
	useEffect(() => {
		if (suggestions.length > 0) scrollViewRef.current?.scrollTo({ x: 0, y: 0, animated: false });
	}, [suggestions]);

	function previewWord(text: string): void {
		speech.speakNow({ text });
		recordEvent?.("word_previewed");
	}

	/** Tiles are keyed by rank, so that a keystroke updates their text and mounts no views. */
	function renderTile({ text, matchedLength }: Suggestion, rank: number, style?: ViewStyle): ReactElement {
		return (
			<WordTile
				key={rank}
				word={text}
				font={font}
				prefixLength={matchedLength ?? undefined}
				onPress={() => target.insertText(text, "prediction")}
				onSpeak={canSpeak ? () => previewWord(text) : undefined}
				style={style}
			/>
		);
	}

	function renderGrid(width: number): ReactElement[] {
		const tiles = suggestions.map((suggestion, rank) => ({
			suggestion,
			rank,
			minWidth: Math.min(width, estimateWordTileWidth(suggestion.text, font, fontScale)),
		}));
		return arrangeRows(tiles, width).map((row) => (
			<View key={row[0]?.rank} style={styles.row}>
				{row.map(({ suggestion, rank, minWidth }) => renderTile(suggestion, rank, { flex: 1, minWidth }))}
			</View>
		));
	}

	if (suggestions.length === 0) return <PanelMessage message={t("empty")} />;
	return (
		<ScrollView
			ref={scrollViewRef}
			role="group"
			aria-label={t("suggestions")}
			horizontal={gridWidth === undefined}
			keyboardShouldPersistTaps="always"
			showsHorizontalScrollIndicator={false}
			alwaysBounceVertical={false}
			contentContainerStyle={styles.tiles}
		>
			{gridWidth === undefined
				? suggestions.map((suggestion, rank) => renderTile(suggestion, rank))
				: renderGrid(gridWidth)}
		</ScrollView>
	);
}
