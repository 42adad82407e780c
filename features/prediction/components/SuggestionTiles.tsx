import { type ReactElement, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, useWindowDimensions, View } from "react-native";
import type { RecordWritingEvent } from "@/shared/events/useWritingEventRecorder";
import { useWriterFont } from "@/shared/fonts/useWriterFont";
import type { LanguageData } from "@/shared/lexicon/languageData";
import { useSpeech } from "@/shared/speech/SpeechProvider";
import type { TextTarget } from "@/shared/text/TextTarget";
import { useAllowedTools } from "@/shared/tools/AllowedToolsContext";
import { WordTile } from "@/ui/molecules/WordTile";
import { estimateWordTileWidth, fitWordFontSize, getWordTileHeight } from "@/ui/molecules/wordLayout";
import { useSuggestions } from "../hooks/useSuggestions";
import { layOutTiles, type Viewport } from "../model/tileLayout";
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
	viewport: Viewport;
}

/** The only part of the predictor that renders on a keystroke. */
export function SuggestionTiles({
	languageData,
	target,
	barEntries,
	recordEvent,
	viewport,
}: SuggestionTilesProps): ReactElement {
	const { t } = useTranslation("prediction");
	const { suggestions, predictor } = useSuggestions(languageData, target, barEntries);
	const font = useWriterFont();
	const { fontScale } = useWindowDimensions();
	const speech = useSpeech();
	const canSpeak = useAllowedTools().speech;

	const tiles = suggestions.map((suggestion, rank) => ({
		...suggestion,
		rank,
		minWidth: Math.min(viewport.width, estimateWordTileWidth(suggestion.text, font, fontScale)),
	}));
	const { isSingleRow, rows, visibleCount } = layOutTiles(tiles, viewport, getWordTileHeight(fontScale));
	const scrollViewRef = useRef<ScrollView>(null);
	const isScrolledRef = useRef(false);
	useEffect(() => {
		if (suggestions.length === 0) return;
		if (isScrolledRef.current) scrollViewRef.current?.scrollTo({ x: 0, y: 0, animated: false });
		isScrolledRef.current = false;
		predictor.setVisibleCount(visibleCount);
	}, [predictor, suggestions, visibleCount]);

	function previewWord(text: string): void {
		speech.speakNow({ text });
		recordEvent?.("word_previewed");
	}

	if (suggestions.length === 0) return <PanelMessage message={t("empty")} />;
	return (
		<ScrollView
			ref={scrollViewRef}
			role="group"
			aria-label={t("suggestions")}
			horizontal={isSingleRow}
			keyboardShouldPersistTaps="always"
			showsHorizontalScrollIndicator={false}
			alwaysBounceVertical={false}
			persistentScrollbar
			onScroll={({ nativeEvent: { contentOffset } }) => {
				isScrolledRef.current = contentOffset.x > 0 || contentOffset.y > 0;
			}}
			contentContainerStyle={styles.tiles}
		>
			{rows.map((row) => (
				// Keys are ranks, so that a keystroke changes the tiles' text and mounts no views.
				<View key={row[0]?.rank} style={styles.row}>
					{row.map(({ text, matchedLength, rank, minWidth }) => (
						<WordTile
							key={rank}
							word={text}
							font={font}
							fontSize={fitWordFontSize(text, font, fontScale, viewport.width)}
							prefixLength={matchedLength ?? undefined}
							onPress={() => target.insertText(text, "prediction")}
							onSpeak={canSpeak ? () => previewWord(text) : undefined}
							style={!isSingleRow && { flex: 1, minWidth }}
						/>
					))}
				</View>
			))}
		</ScrollView>
	);
}
