import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { VOCAB_BAR_LIMITS } from "@/api/contract/library";
import { Button } from "@/ui/atoms/Button";
import { TextField } from "@/ui/atoms/TextField";
import { RowGroup } from "@/ui/molecules/RowGroup";
import { SwitchRow } from "@/ui/molecules/SwitchRow";
import type { BarEditor } from "../../hooks/useBarEditor";
import { useWordActions } from "../../hooks/useWordActions";
import { planImport } from "../../model/entryRules";
import { formatWordList, MAX_LIST_LENGTH, parseWordList } from "../../model/parseWordList";
import { EditableTabStrip } from "../editor/EditableTabStrip";
import { EntryGroup } from "./EntryGroup";
import { ImportLayout } from "./ImportLayout";
import { styles } from "./ListImport.styles";

interface ListImportProps {
	editor: BarEditor;
	initialText: string;
	onClose(): void;
}

/** Adds a pasted list. Entries that do not fit stay in the field, to be shortened or added to another tab. */
export function ListImport({ editor, initialText, onClose }: ListImportProps): ReactElement {
	const { t } = useTranslation("vocabulary");
	const { addWords } = useWordActions(editor);
	const [text, setText] = useState(initialText);
	const [splitsAtCommas, setSplitsAtCommas] = useState(true);
	const isTooLong = text.length > MAX_LIST_LENGTH;
	const plan = planImport(isTooLong ? [] : parseWordList(text, splitsAtCommas), editor.tab.words);
	const remainingEntries = [...plan.tooLong, ...plan.tabFull];

	function addReadyEntries(): void {
		addWords(plan.ready);
		if (remainingEntries.length > 0) setText(formatWordList(remainingEntries));
		else onClose();
	}

	return (
		<ImportLayout
			editor={editor}
			title={t("list.title")}
			hasUnaddedText={text.trim() !== ""}
			onBack={onClose}
			footer={
				<Button
					icon="plus"
					label={t("addWords", { count: plan.ready.length })}
					isDisabled={plan.ready.length === 0}
					onPress={addReadyEntries}
				/>
			}
		>
			<EditableTabStrip editor={editor} />
			<TextField
				label={t("list.label")}
				isLabelHidden
				placeholder={t("list.placeholder")}
				value={text}
				onChangeText={setText}
				error={isTooLong ? t("import.tooMuchText", { maxLength: MAX_LIST_LENGTH }) : undefined}
				multiline
				autoFocus={initialText === ""}
				autoCapitalize="none"
				autoCorrect={false}
				style={styles.input}
			/>
			{text.includes(",") && (
				<RowGroup>
					<SwitchRow label={t("list.splitAtCommas")} isOn={splitsAtCommas} onChange={setSplitsAtCommas} />
				</RowGroup>
			)}
			<EntryGroup title={t("list.tooLong", VOCAB_BAR_LIMITS)} entries={plan.tooLong} isProblem />
			<EntryGroup title={t("list.tabFull")} entries={plan.tabFull} isProblem />
			<EntryGroup title={t("list.ready")} entries={plan.ready} tileColour={editor.tab.colour} />
			<EntryGroup title={t("list.duplicate")} entries={plan.duplicate} />
		</ImportLayout>
	);
}
