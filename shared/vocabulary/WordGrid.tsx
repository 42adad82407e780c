import { colord, extend } from "colord";
import mixPlugin from "colord/plugins/mix";
import { type ReactElement, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { WordTile } from "@/ui/molecules/WordTile";
import { getWordColumnCount, WORD_GRID_GAP } from "@/ui/molecules/wordLayout";
import { useWriterFont } from "../fonts/useWriterFont";
import { splitIntoChunks, type TabContent } from "./barContent";
import { styles } from "./WordGrid.styles";

extend([mixPlugin]);

interface WordGridProps {
	tab: TabContent;
	onPressWord(word: string): void;
	/** Without it, the tiles have no speaker icons. */
	onSpeakWord?(word: string): void;
}

const WORD_TILE_WIDTH = 220;
const PHRASE_TILE_WIDTH = 300;
const LONG_PHRASE_LENGTH = 26;
const TILE_TINT_RATIO = 0.52;

function getPreferredColumnCount(entries: readonly string[], gridWidth: number): number {
	const hasLongPhrases = entries.join("").length > entries.length * LONG_PHRASE_LENGTH;
	if (hasLongPhrases) return Math.round(gridWidth / PHRASE_TILE_WIDTH);
	return Math.max(2, Math.round(gridWidth / WORD_TILE_WIDTH));
}

/** A tab's words as tiles, in as many columns as its longest word allows. */
export function WordGrid({ tab, onPressWord, onSpeakWord }: WordGridProps): ReactElement {
	const font = useWriterFont();
	const { width: windowWidth, fontScale } = useWindowDimensions();
	const [gridWidth, setGridWidth] = useState(windowWidth);
	const maxColumnCount = getPreferredColumnCount(tab.words, gridWidth);
	const columnCount = getWordColumnCount(tab.words, { gridWidth, maxColumnCount, font, fontScale });
	const maxWidth = (gridWidth - (columnCount - 1) * WORD_GRID_GAP) / columnCount;
	const tileColour = colord(tab.colour).mix("#FFFFFF", TILE_TINT_RATIO).toHex();
	return (
		<View onLayout={(event) => setGridWidth(event.nativeEvent.layout.width)} style={styles.grid}>
			{splitIntoChunks(tab.words, columnCount).map((rowWords) => (
				<View key={rowWords[0]} style={styles.row}>
					{rowWords.map((word) => (
						<WordTile
							key={word}
							word={word}
							font={font}
							tileColour={tileColour}
							onPress={() => onPressWord(word)}
							onSpeak={onSpeakWord && (() => onSpeakWord(word))}
							style={[styles.tile, { maxWidth }]}
						/>
					))}
				</View>
			))}
		</View>
	);
}
