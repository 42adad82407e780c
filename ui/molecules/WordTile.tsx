import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { type StyleProp, Text, View, type ViewStyle } from "react-native";
import { AppText } from "../atoms/AppText";
import { Icon } from "../atoms/Icon";
import { Touchable } from "../atoms/Touchable";
import { useColours } from "../theme/theme";
import { ON_TILE_COLOUR } from "../tokens/colours";
import { styles } from "./WordTile.styles";
import { WORD_FONT_SIZE, type WordFont } from "./wordLayout";

interface WordTileProps {
	word: string;
	font: WordFont;
	fontSize?: number;
	/** The length of the typed prefix. The rest of the word is bold. Undefined shows the word plain. */
	prefixLength?: number;
	/** A light fill under dark text. Defaults to the theme's raised surface. */
	tileColour?: string;
	onPress(): void;
	/** Without it, the tile has no speaker icon. */
	onSpeak?(): void;
	style?: StyleProp<ViewStyle>;
}

/** A word in the predictor or a vocabulary bar, with its speaker icon. */
export function WordTile({
	word,
	font,
	fontSize = WORD_FONT_SIZE,
	prefixLength = word.length,
	tileColour,
	onPress,
	onSpeak,
	style,
}: WordTileProps): ReactElement {
	const { t } = useTranslation("common");
	const colours = useColours();
	const textColour = tileColour ? ON_TILE_COLOUR : colours.text;
	return (
		<View style={[styles.tile, { backgroundColor: tileColour ?? colours.surfaceRaised }, style]}>
			<Touchable
				aria-label={word}
				onPress={() => onPress()}
				style={[styles.word, !onSpeak && styles.wordWithoutSpeaker]}
			>
				<AppText colour={textColour} style={[styles.text, { fontFamily: font.regularFamily, fontSize }]}>
					{word.slice(0, prefixLength)}
					<Text style={{ fontFamily: font.boldFamily }}>{word.slice(prefixLength)}</Text>
				</AppText>
			</Touchable>
			{onSpeak && (
				<Touchable aria-label={t("hearWord", { word })} onPress={() => onSpeak()} style={styles.speaker}>
					<Icon name="volume-high" size={20} colour={`${textColour}B8`} />
				</Touchable>
			)}
		</View>
	);
}
