import { type ReactElement, type ReactNode, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import type { AnswerField } from "@/shared/pdf/messages";
import { useIsWideLayout } from "@/ui/layout/useIsWideLayout";
import type { ReaderSession } from "../hooks/useReaderSession";
import { QuestionCard } from "./QuestionCard";
import { styles } from "./QuestionCard.styles";

const STACKED_HEIGHT_FRACTION = 0.3;

interface QuestionLayoutProps {
	reader: ReaderSession;
	field: AnswerField;
	/** The page on which the answer is written. */
	children: ReactNode;
}

/** Puts the question above the answer, or beside it on a wide screen. */
export function QuestionLayout({ reader, field, children }: QuestionLayoutProps): ReactElement {
	const windowSize = useWindowDimensions();
	const [height, setHeight] = useState(windowSize.height);
	const isSideBySide = useIsWideLayout();
	return (
		<View
			onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
			style={[styles.fill, isSideBySide && styles.row]}
		>
			<View style={isSideBySide ? styles.sidePane : styles.topPane}>
				<QuestionCard
					key={field.fieldName}
					reader={reader}
					field={field}
					maxHeight={isSideBySide ? height : height * STACKED_HEIGHT_FRACTION}
				/>
			</View>
			{children}
		</View>
	);
}
