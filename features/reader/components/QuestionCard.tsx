import { type ReactElement, useEffect, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useStore } from "zustand";
import { useWriterFont } from "@/shared/fonts/useWriterFont";
import type { AnswerField } from "@/shared/pdf/messages";
import { useSettings } from "@/shared/settings/useSettings";
import { useSpeech } from "@/shared/speech/SpeechProvider";
import { useAllowedTools } from "@/shared/tools/AllowedToolsContext";
import { AppText } from "@/ui/atoms/AppText";
import { IconButton } from "@/ui/atoms/IconButton";
import { MIN_TARGET_SIZE } from "@/ui/tokens/layout";
import type { ReaderSession } from "../hooks/useReaderSession";
import { ReadingSession } from "../services/ReadingSession";
import { styles } from "./QuestionCard.styles";
import { QuestionPicture } from "./QuestionPicture";

interface QuestionCardProps {
	reader: ReaderSession;
	field: AnswerField;
	/** A longer question scrolls. */
	maxHeight: number;
}

// From this length a question fills the height of two stacked buttons.
const LONG_QUESTION_LENGTH = 60;
const FONT_SIZE_RATIO = 0.85;

/** The question above an answer, as text or as a picture of the page. A scan has only the picture. */
export function QuestionCard({ reader, field, maxHeight }: QuestionCardProps): ReactElement {
	const { t } = useTranslation("reader");
	const { question } = field;
	const speech = useSpeech();
	const canSpeak = useAllowedTools().speech;
	const fontFamily = useWriterFont().regularFamily;
	const fontSize = useSettings((settings) => settings.fontSize * FONT_SIZE_RATIO);
	const { textColour, bgColour, wordHighlight } = useStore(
		reader.viewer.stateStore,
		(state) => state.appearance,
	);
	const [isPictureShown, setIsPictureShown] = useState(question === "");
	const reading = useMemo(() => new ReadingSession(speech, { getNextSentence: () => null }), [speech]);
	const { status, word } = useStore(reading.store);
	useEffect(() => () => reading.stop(), [reading]);

	const isSpeaking = status === "playing";
	const { start, end } = (isSpeaking && word) || { start: 0, end: 0 };
	const hasStackedButtons =
		maxHeight >= 2 * MIN_TARGET_SIZE && (isPictureShown || question.length >= LONG_QUESTION_LENGTH);
	const textStyle = { fontFamily, fontSize, lineHeight: fontSize * 1.35, color: textColour };
	return (
		<View style={[styles.card, { backgroundColor: bgColour }]}>
			{isPictureShown ? (
				<QuestionPicture reader={reader} field={field} maxHeight={maxHeight} />
			) : (
				<ScrollView
					persistentScrollbar
					style={[styles.fill, { maxHeight }]}
					contentContainerStyle={styles.text}
				>
					<AppText allowFontScaling={false} style={textStyle}>
						{question.slice(0, start)}
						<AppText style={[textStyle, { backgroundColor: wordHighlight }]}>
							{question.slice(start, end)}
						</AppText>
						{question.slice(end)}
					</AppText>
				</ScrollView>
			)}
			{question !== "" && (
				<View style={!hasStackedButtons && styles.row}>
					<IconButton
						icon={isPictureShown ? "format-text" : "image-outline"}
						iconSize={22}
						iconColour={textColour}
						label={t(isPictureShown ? "answer.showText" : "answer.showPage")}
						onPress={() => setIsPictureShown(!isPictureShown)}
					/>
					{canSpeak && (
						<IconButton
							icon={isSpeaking ? "stop" : "volume-high"}
							iconSize={22}
							iconColour={textColour}
							label={t(isSpeaking ? "answer.stopQuestion" : "answer.hearQuestion")}
							onPress={() => (isSpeaking ? reading.stop() : reading.start({ text: question }))}
						/>
					)}
				</View>
			)}
		</View>
	);
}
