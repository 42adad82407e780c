import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { VOCAB_BAR_LIMITS } from "@/api/contract/library";
import { useKeyboardHeight } from "@/platform/useKeyboardHeight";
import { cleanEntry } from "@/shared/vocabulary/barContent";
import { Chip } from "@/ui/atoms/Chip";
import { IconButton } from "@/ui/atoms/IconButton";
import { TextField } from "@/ui/atoms/TextField";
import { useWindowShape } from "@/ui/layout/useWindowShape";
import { ScreenFooter } from "@/ui/molecules/ScreenFooter";
import type { BarEditor } from "../../hooks/useBarEditor";
import { useEntryValidation } from "../../hooks/useEntryValidation";
import { useWordActions } from "../../hooks/useWordActions";
import { MAX_LIST_LENGTH, parseWordList } from "../../model/parseWordList";
import { styles } from "./AddWordFooter.styles";
import { LengthCounter } from "./LengthCounter";

export interface AddWordFooterProps {
	editor: BarEditor;
	typedWord: string;
	onChangeTypedWord(text: string): void;
	onWordAdded(): void;
	/** Opens the list view with `typedWord` as its text. */
	onOpenList(): void;
	onOpenPassage(): void;
}

export function AddWordFooter({
	editor,
	typedWord,
	onChangeTypedWord,
	onWordAdded,
	onOpenList,
	onOpenPassage,
}: AddWordFooterProps): ReactElement {
	const { t } = useTranslation("vocabulary");
	const isKeyboardVisible = useKeyboardHeight() > 0;
	const validateEntry = useEntryValidation();
	const { sortWords } = useWordActions(editor);
	const { tab } = editor;
	const windowShape = useWindowShape();
	// Above the keyboard, the tools give their space to the words once there are any.
	const hasListTools = !isKeyboardVisible || (tab.words.length === 0 && windowShape !== "short");
	const entry = cleanEntry(typedWord);
	const errorMessage = entry === "" ? undefined : validateEntry(entry, tab);
	const canAdd = entry !== "" && errorMessage === undefined;
	const listedEntryCount = parseWordList(typedWord.slice(0, MAX_LIST_LENGTH)).length;

	function addWord(): void {
		if (!canAdd) return;
		editor.applyEdit({ type: "insertWords", tabId: tab.id, words: [entry] });
		onChangeTypedWord("");
		onWordAdded();
	}

	return (
		<ScreenFooter>
			{listedEntryCount > 1 && (
				<View style={styles.row}>
					<Chip
						icon="call-split"
						label={t("word.addAsList", { count: listedEntryCount })}
						onPress={onOpenList}
					/>
				</View>
			)}
			<View style={styles.row}>
				<TextField
					label={t("word.addLabel")}
					isLabelHidden
					placeholder={t("word.addLabel")}
					value={typedWord}
					onChangeText={onChangeTypedWord}
					onSubmitEditing={addWord}
					error={errorMessage}
					accessory={<LengthCounter length={entry.length} maxLength={VOCAB_BAR_LIMITS.entryLength} />}
					autoCapitalize="none"
					autoCorrect={false}
					submitBehavior="submit"
					blurOnSubmit={false}
					returnKeyType="next"
					containerStyle={styles.field}
				/>
				<IconButton
					variant="accent"
					icon="plus"
					size={52}
					label={t("word.add")}
					isDisabled={!canAdd}
					onPress={addWord}
					style={styles.addButton}
				/>
			</View>
			{hasListTools && (
				<ScrollView
					horizontal
					keyboardShouldPersistTaps="handled"
					showsHorizontalScrollIndicator={false}
					style={styles.tools}
					contentContainerStyle={styles.toolsContent}
				>
					<Chip icon="content-paste" label={t("list.title")} onPress={onOpenList} />
					<Chip icon="auto-fix" label={t("passage.open")} onPress={onOpenPassage} />
					{tab.words.length > 1 && (
						<IconButton
							variant="surface"
							icon="sort-alphabetical-ascending"
							iconSize={20}
							label={t("word.sort")}
							onPress={sortWords}
						/>
					)}
				</ScrollView>
			)}
		</ScreenFooter>
	);
}
