import { Image } from "expo-image";
import { type ReactElement, useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import type { AnswerField } from "@/shared/pdf/messages";
import { MAX_CONTENT_WIDTH } from "@/ui/tokens/layout";
import { useFieldQuery } from "../hooks/useFieldQuery";
import type { ReaderSession } from "../hooks/useReaderSession";
import { styles } from "./QuestionCard.styles";

interface QuestionPictureProps {
	reader: ReaderSession;
	field: AnswerField;
	maxHeight: number;
}

/** The part of the page above a field. It starts scrolled to its end, where the question is. */
export function QuestionPicture({ reader, field, maxHeight }: QuestionPictureProps): ReactElement {
	const { t } = useTranslation("reader");
	const scrollRef = useRef<ScrollView>(null);
	const image = useFieldQuery(reader, field, (page) => page.renderQuestionImage(field));
	return (
		<ScrollView
			ref={scrollRef}
			persistentScrollbar
			onContentSizeChange={() => scrollRef.current?.scrollToEnd({ animated: false })}
			style={[styles.fill, { maxHeight }]}
		>
			{image && (
				<Image
					accessible
					accessibilityLabel={t("answer.picture")}
					source={image.uri}
					cachePolicy="none"
					style={{ width: "100%", maxWidth: MAX_CONTENT_WIDTH, aspectRatio: image.aspectRatio }}
				/>
			)}
		</ScrollView>
	);
}
