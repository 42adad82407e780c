import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Sortable from "react-native-sortables";
import { useWriterFont } from "@/shared/fonts/useWriterFont";
import { useSpeech } from "@/shared/speech/SpeechProvider";
import { AppText } from "@/ui/atoms/AppText";
import { Icon } from "@/ui/atoms/Icon";
import { IconButton } from "@/ui/atoms/IconButton";
import { Touchable } from "@/ui/atoms/Touchable";
import { useColours } from "@/ui/theme/theme";
import { useStyles } from "./WordRow.styles";

interface WordRowProps {
	word: string;
	hasDivider: boolean;
	/** The entry with its likely misspellings corrected, if it has any. */
	correction: string | null;
	/** Another tab that has the same entry. */
	otherTabName: string | undefined;
	onEdit(): void;
	onDelete(): void;
}

export function WordRow({
	word,
	hasDivider,
	correction,
	otherTabName,
	onEdit,
	onDelete,
}: WordRowProps): ReactElement {
	const { t } = useTranslation(["vocabulary", "common"]);
	const styles = useStyles();
	const iconColour = useColours().textSecondary;
	const font = useWriterFont();
	const speech = useSpeech();
	const spellingNote = correction ? t("word.misspelled", { correction }) : undefined;
	const duplicateNote = otherTabName ? t("word.alsoIn", { name: otherTabName }) : undefined;
	return (
		<View style={styles.row}>
			{hasDivider && <View style={styles.divider} />}
			<Sortable.Handle>
				<View testID={`drag-handle-${word}`} style={styles.handle}>
					<Icon name="drag-horizontal-variant" tone="textSecondary" />
				</View>
			</Sortable.Handle>
			<Touchable
				aria-label={t("word.edit", { word })}
				accessibilityHint={spellingNote ?? duplicateNote}
				onPress={() => onEdit()}
				style={styles.text}
			>
				<AppText style={[styles.word, { fontFamily: font.regularFamily }]}>{word}</AppText>
				{spellingNote && (
					<AppText variant="caption" tone="danger">
						{spellingNote}
					</AppText>
				)}
				{duplicateNote && (
					<AppText variant="caption" tone="textSecondary">
						{duplicateNote}
					</AppText>
				)}
			</Touchable>
			<IconButton
				icon="volume-high"
				iconSize={20}
				iconColour={iconColour}
				label={t("common:hearWord", { word })}
				onPress={() => speech.speakNow({ text: word })}
			/>
			<IconButton
				icon="close"
				iconSize={20}
				iconColour={iconColour}
				label={t("word.delete", { word })}
				onPress={onDelete}
			/>
		</View>
	);
}
