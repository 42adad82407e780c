import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { VOCAB_BAR_LIMITS } from "@/api/contract/library";
import { cleanEntry } from "@/shared/vocabulary/barContent";
import { AppText } from "@/ui/atoms/AppText";
import { Button } from "@/ui/atoms/Button";
import { Chip } from "@/ui/atoms/Chip";
import { TextField } from "@/ui/atoms/TextField";
import { Sheet } from "@/ui/molecules/Sheet";
import { showToast } from "@/ui/molecules/ToastHost";
import { useDiscardConfirmation } from "@/ui/molecules/useDiscardConfirmation";
import type { BarEditor } from "../../hooks/useBarEditor";
import { useEntryCorrection } from "../../hooks/useEntryCorrection";
import { useEntryValidation } from "../../hooks/useEntryValidation";
import type { DraftTab } from "../../model/barDraft";
import { LengthCounter } from "./LengthCounter";
import { ReorderButtons } from "./ReorderButtons";
import { styles } from "./WordSheet.styles";

interface WordFormProps {
	editor: BarEditor;
	/** An entry of the selected tab. */
	word: string;
	onClose(): void;
}

function WordForm({
	editor,
	word,
	onClose,
	onDirtyChange,
}: WordFormProps & { onDirtyChange(isDirty: boolean): void }): ReactElement {
	const { t } = useTranslation(["vocabulary", "common"]);
	const validateEntry = useEntryValidation();
	const correction = useEntryCorrection()(word);
	const [text, setText] = useState(word);
	const { tab, draft, applyEdit } = editor;
	// Captured once, so that the saved entry is not reported as its own duplicate while the sheet closes.
	const [otherWords] = useState(() => tab.words.filter((tabWord) => tabWord !== word));
	const otherTabs = draft.tabs.filter(({ id }) => id !== tab.id);
	const entry = cleanEntry(text);
	const errorMessage =
		entry === "" ? t("word.problems.empty") : validateEntry(entry, { ...tab, words: otherWords });
	const isDirty = entry !== "" && entry !== word;
	useEffect(() => onDirtyChange(isDirty), [isDirty, onDirtyChange]);

	function saveEntry(): void {
		if (errorMessage) return;
		applyEdit({ type: "replaceWord", tabId: tab.id, word, replacement: entry });
		onClose();
	}

	function moveToTab(destination: DraftTab): void {
		const refusal = errorMessage ?? validateEntry(entry, destination);
		if (refusal) {
			showToast({ message: refusal });
			return;
		}
		saveEntry();
		applyEdit({ type: "moveWordToTab", tabId: tab.id, word: entry, toTabId: destination.id });
		showToast({ message: t("word.moved", { name: destination.name }), tone: "success" });
	}

	return (
		<>
			<TextField
				label={t("word.label")}
				isLabelHidden
				value={text}
				onChangeText={setText}
				onSubmitEditing={saveEntry}
				error={errorMessage}
				accessory={<LengthCounter length={entry.length} maxLength={VOCAB_BAR_LIMITS.entryLength} />}
				autoCapitalize="none"
				autoCorrect={false}
				returnKeyType="done"
			/>
			{correction && text === word && (
				<View style={styles.chips}>
					<Chip
						isRaised
						icon="spellcheck"
						label={t("word.useCorrection", { correction })}
						onPress={() => setText(correction)}
					/>
				</View>
			)}
			<ReorderButtons
				axis="vertical"
				index={tab.words.indexOf(word)}
				itemCount={tab.words.length}
				onMove={(toIndex) => applyEdit({ type: "moveWord", tabId: tab.id, word, toIndex })}
			/>
			{otherTabs.length > 0 && (
				<>
					<AppText variant="label" tone="textSecondary">
						{t("word.moveToTab")}
					</AppText>
					<View style={styles.chips}>
						{otherTabs.map((otherTab) => (
							<Chip key={otherTab.id} isRaised label={otherTab.name} onPress={() => moveToTab(otherTab)} />
						))}
					</View>
				</>
			)}
			<Button label={t("common:save")} isDisabled={errorMessage !== undefined} onPress={saveEntry} />
		</>
	);
}

/** Edits, corrects, reorders or moves one entry. */
export function WordSheet({ isVisible, ...formProps }: WordFormProps & { isVisible: boolean }): ReactElement {
	const { t } = useTranslation("vocabulary");
	const { words, name } = formProps.editor.tab;
	const wordIndex = words.indexOf(formProps.word);
	const { sheetProps, setIsDirty } = useDiscardConfirmation(formProps.onClose);
	return (
		<Sheet
			{...sheetProps}
			isVisible={isVisible}
			caption={wordIndex < 0 ? name : t("word.position", { number: wordIndex + 1, count: words.length })}
			title={t("word.editTitle")}
		>
			<WordForm {...formProps} onDirtyChange={setIsDirty} />
		</Sheet>
	);
}
