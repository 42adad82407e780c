import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useWriterFont } from "@/shared/fonts/useWriterFont";
import { useSpeech } from "@/shared/speech/SpeechProvider";
import { AppText } from "@/ui/atoms/AppText";
import { IconButton } from "@/ui/atoms/IconButton";
import { SelectionMark } from "@/ui/atoms/SelectionMark";
import { Touchable } from "@/ui/atoms/Touchable";
import { useColours } from "@/ui/theme/theme";
import { styles } from "./TermRow.styles";

interface TermRowProps {
	term: string;
	isSelected: boolean;
	onToggle(): void;
}

export function TermRow({ term, isSelected, onToggle }: TermRowProps): ReactElement {
	const { t } = useTranslation("common");
	const colours = useColours();
	const font = useWriterFont();
	const speech = useSpeech();
	return (
		<View style={styles.row}>
			<Touchable
				role="checkbox"
				aria-label={term}
				aria-checked={isSelected}
				onPress={() => onToggle()}
				style={styles.checkbox}
			>
				<SelectionMark role="checkbox" isSelected={isSelected} />
				<AppText style={[styles.term, { fontFamily: font.regularFamily }]}>{term}</AppText>
			</Touchable>
			<IconButton
				icon="volume-high"
				iconSize={20}
				iconColour={colours.textSecondary}
				label={t("hearWord", { word: term })}
				onPress={() => speech.speakNow({ text: term })}
			/>
		</View>
	);
}
