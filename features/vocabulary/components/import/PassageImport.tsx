import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useLanguageData } from "@/shared/lexicon/useLanguageData";
import { Button } from "@/ui/atoms/Button";
import { TextField } from "@/ui/atoms/TextField";
import { Notice } from "@/ui/molecules/Notice";
import type { BarEditor } from "../../hooks/useBarEditor";
import { findTopicTerms, MAX_PASSAGE_LENGTH } from "../../model/findTopicTerms";
import { DocumentPickerSheet } from "./DocumentPickerSheet";
import { ImportLayout } from "./ImportLayout";
import { styles } from "./PassageImport.styles";
import { TermChecklist } from "./TermChecklist";

/** Takes a pasted passage or a document's text, then lists its topic terms. */
export function PassageImport({ editor, onClose }: { editor: BarEditor; onClose(): void }): ReactElement {
	const { t } = useTranslation(["vocabulary", "common"]);
	const languageData = useLanguageData();
	const [passage, setPassage] = useState("");
	const [isPickingDocument, setIsPickingDocument] = useState(false);
	const [terms, setTerms] = useState<string[]>([]);
	const [errorMessage, setErrorMessage] = useState<string>();

	function listTerms(text: string): void {
		if (languageData.status !== "ready") return;
		if (text.length > MAX_PASSAGE_LENGTH) {
			setErrorMessage(t("import.tooMuchText", { maxLength: MAX_PASSAGE_LENGTH }));
			return;
		}
		const barEntries = editor.draft.tabs.flatMap((tab) => tab.words);
		const foundTerms = findTopicTerms(text, languageData.data.lexicon, barEntries);
		setTerms(foundTerms);
		setErrorMessage(foundTerms.length === 0 ? t("passage.noWords") : undefined);
	}

	if (terms.length > 0)
		return <TermChecklist editor={editor} terms={terms} onBack={() => setTerms([])} onDone={onClose} />;
	return (
		<ImportLayout
			editor={editor}
			title={t("passage.title")}
			hasUnaddedText={passage.trim() !== ""}
			onBack={onClose}
			footer={
				<Button
					icon="auto-fix"
					label={t("passage.find")}
					isBusy={languageData.status === "loading"}
					isDisabled={passage.trim() === "" || languageData.status !== "ready"}
					onPress={() => listTerms(passage)}
				/>
			}
		>
			{languageData.status === "failed" && (
				<Notice isError message={t("passage.failed")}>
					<Button variant="link" label={t("common:retry")} onPress={languageData.retry} />
				</Notice>
			)}
			<TextField
				label={t("passage.label")}
				isLabelHidden
				placeholder={t("passage.placeholder")}
				value={passage}
				onChangeText={(text) => {
					setPassage(text);
					setErrorMessage(undefined);
				}}
				hint={t("passage.hint")}
				error={errorMessage}
				multiline
				style={styles.input}
			/>
			<Button
				variant="secondary"
				icon="text-box-outline"
				label={t("passage.pickDocument")}
				isDisabled={languageData.status !== "ready"}
				onPress={() => setIsPickingDocument(true)}
			/>
			<DocumentPickerSheet
				isVisible={isPickingDocument}
				onClose={() => setIsPickingDocument(false)}
				onPickText={listTerms}
			/>
		</ImportLayout>
	);
}
