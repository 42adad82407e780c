import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useWriterFont } from "@/shared/fonts/useWriterFont";
import { AppText } from "@/ui/atoms/AppText";
import { Icon } from "@/ui/atoms/Icon";
import { Touchable } from "@/ui/atoms/Touchable";
import { useStyles } from "./CorrectionRow.styles";

interface CorrectionRowProps {
	word: string;
	/** A meaning or an example sentence. */
	hint?: string;
	/** Marks the word that is already in the text. */
	isCurrent: boolean;
	onPress(): void;
	/** Without it, the row has no speaker icon. */
	onSpeak?(): void;
}

export function CorrectionRow({ word, hint, isCurrent, onPress, onSpeak }: CorrectionRowProps): ReactElement {
	const { t } = useTranslation(["spelling", "common"]);
	const styles = useStyles();
	const font = useWriterFont();
	return (
		<View style={styles.row}>
			<Touchable
				aria-label={isCurrent ? t("corrections.keepWord", { word }) : word}
				accessibilityHint={hint}
				onPress={() => onPress()}
				style={styles.choice}
			>
				<View style={styles.wordLine}>
					<AppText style={[styles.word, { fontFamily: font.boldFamily }]}>{word}</AppText>
					{isCurrent && (
						<AppText variant="caption" tone="accentText">
							{t("corrections.yourWord")}
						</AppText>
					)}
				</View>
				{hint !== undefined && (
					<AppText variant="caption" tone="textSecondary">
						{hint}
					</AppText>
				)}
			</Touchable>
			{onSpeak && (
				<Touchable
					aria-label={t("common:hearWord", { word })}
					onPress={() => onSpeak()}
					style={styles.speaker}
				>
					<Icon name="volume-high" size={22} tone="textSecondary" />
				</Touchable>
			)}
		</View>
	);
}
