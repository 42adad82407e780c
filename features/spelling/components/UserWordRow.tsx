import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useWriterFont } from "@/shared/fonts/useWriterFont";
import { useSpeech } from "@/shared/speech/SpeechProvider";
import { AppText } from "@/ui/atoms/AppText";
import { IconButton } from "@/ui/atoms/IconButton";
import { useColours } from "@/ui/theme/theme";
import { useStyles } from "./UserWordRow.styles";

interface UserWordRowProps {
	word: string;
	onDelete(): void;
}

export function UserWordRow({ word, onDelete }: UserWordRowProps): ReactElement {
	const { t } = useTranslation(["spelling", "common"]);
	const styles = useStyles();
	const { textSecondary } = useColours();
	const font = useWriterFont();
	const speech = useSpeech();
	return (
		<View style={styles.row}>
			<AppText style={[styles.word, { fontFamily: font.regularFamily }]}>{word}</AppText>
			<IconButton
				icon="volume-high"
				iconColour={textSecondary}
				label={t("common:hearWord", { word })}
				onPress={() => speech.speakNow({ text: word })}
			/>
			<IconButton
				icon="trash-can-outline"
				iconColour={textSecondary}
				label={t("myWords.delete", { word })}
				onPress={onDelete}
			/>
		</View>
	);
}
