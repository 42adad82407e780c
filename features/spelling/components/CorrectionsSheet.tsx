import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSpeech } from "@/shared/speech/SpeechProvider";
import type { SpellChecker } from "@/shared/spelling/SpellChecker";
import type { SelectedWord } from "@/shared/spelling/spellingMessages";
import { useAllowedTools } from "@/shared/tools/AllowedToolsContext";
import { AppText } from "@/ui/atoms/AppText";
import { Button } from "@/ui/atoms/Button";
import { IconButton } from "@/ui/atoms/IconButton";
import { Sheet } from "@/ui/molecules/Sheet";
import { validateUserWord } from "../model/userWordRules";
import { listMoreChoices, listWordChoices, type WordChoice } from "../model/wordChoices";
import { CorrectionList } from "./CorrectionList";
import { CorrectionRow } from "./CorrectionRow";
import { styles } from "./CorrectionsSheet.styles";

interface CorrectionsSheetProps {
	isVisible: boolean;
	word: SelectedWord;
	checker: SpellChecker;
	maxHeight: number;
	onPreview(): void;
	onReplace(text: string): void;
	onIgnore(): void;
	onAdd(): void;
	onSkip(): void;
	onClose(): void;
}

export function CorrectionsSheet({
	word,
	checker,
	onPreview,
	onReplace,
	onIgnore,
	onAdd,
	onSkip,
	...sheetProps
}: CorrectionsSheetProps): ReactElement {
	const { t } = useTranslation("spelling");
	const speech = useSpeech();
	const allowedTools = useAllowedTools();
	const { kind, choices } = useMemo(() => listWordChoices(checker, word), [checker, word]);
	const { remainingCount } = word;
	const canAdd = allowedTools.isUnrestricted && kind === "corrections" && !validateUserWord(word.text, []);
	const canListMore = kind !== "confusables" && choices.length > 0;

	function speakChoice(text: string, hint: string | undefined): void {
		speech.speakNow({ text });
		if (hint) speech.enqueue({ text: hint });
		onPreview();
	}

	function renderChoice({ text, hint }: WordChoice): ReactElement {
		const hintText =
			hint && allowedTools.isUnrestricted ? t(`hints.${hint.kind}`, { text: hint.text }) : undefined;
		return (
			<CorrectionRow
				key={text}
				word={text}
				hint={hintText}
				isCurrent={text === word.text}
				onPress={() => (text === word.text ? onIgnore() : onReplace(text))}
				onSpeak={allowedTools.speech ? () => speakChoice(text, hintText) : undefined}
			/>
		);
	}

	const buttons = (
		<View style={styles.buttons}>
			<Button variant="outline" label={t("corrections.ignore")} onPress={onIgnore} style={styles.button} />
			{canAdd && (
				<Button
					variant="outline"
					label={t("corrections.addToMyWords")}
					onPress={onAdd}
					style={styles.button}
				/>
			)}
		</View>
	);
	return (
		<Sheet
			{...sheetProps}
			isScrimHidden
			title={word.text}
			caption={
				remainingCount === null
					? t("corrections.youWrote")
					: t("corrections.youWroteWithCount", { count: remainingCount })
			}
			headerAccessory={
				remainingCount !== null && (
					<IconButton icon="arrow-right" variant="raised" label={t("corrections.next")} onPress={onSkip} />
				)
			}
			footer={(word.issue || kind === "corrections") && buttons}
		>
			{choices.length === 0 && (
				<AppText tone="textSecondary">
					{t(kind === "corrections" ? "corrections.noCorrections" : "corrections.noSimilarWords")}
				</AppText>
			)}
			{choices.length > 0 && kind !== "corrections" && (
				<AppText tone="textSecondary">{t(`corrections.${kind}`)}</AppText>
			)}
			<CorrectionList
				key={word.textBefore + word.text}
				choices={choices}
				listMoreChoices={canListMore ? () => listMoreChoices(checker, word, choices) : undefined}
				renderChoice={renderChoice}
			/>
		</Sheet>
	);
}
