import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { VOCAB_BAR_LIMITS } from "@/api/contract/library";
import { AppText } from "@/ui/atoms/AppText";
import { Button } from "@/ui/atoms/Button";
import { Chip } from "@/ui/atoms/Chip";
import { Notice } from "@/ui/molecules/Notice";
import { RowGroup } from "@/ui/molecules/RowGroup";
import type { BarEditor } from "../../hooks/useBarEditor";
import { useWordActions } from "../../hooks/useWordActions";
import { EditableTabStrip } from "../editor/EditableTabStrip";
import { ImportLayout } from "./ImportLayout";
import { styles } from "./TermChecklist.styles";
import { TermRow } from "./TermRow";

interface TermChecklistProps {
	editor: BarEditor;
	/** Valid entries that the bar lacks, best first. */
	terms: readonly string[];
	onBack(): void;
	onDone(): void;
}

const TOP_TERM_COUNT = 12;

export function TermChecklist({ editor, terms, onBack, onDone }: TermChecklistProps): ReactElement {
	const { t } = useTranslation("vocabulary");
	const { addWords } = useWordActions(editor);
	const [selectedTerms, setSelectedTerms] = useState<string[]>([]);
	const topTerms = terms.slice(0, TOP_TERM_COUNT);
	const freeSlotCount = VOCAB_BAR_LIMITS.entriesPerTab - editor.tab.words.length;
	const isOverLimit = selectedTerms.length > freeSlotCount;

	function toggleTerm(toggledTerm: string): void {
		setSelectedTerms(terms.filter((term) => selectedTerms.includes(term) !== (term === toggledTerm)));
	}

	function addSelectedTerms(): void {
		addWords(selectedTerms);
		onDone();
	}

	return (
		<ImportLayout
			editor={editor}
			title={t("passage.title")}
			hasUnaddedText={selectedTerms.length > 0}
			onBack={onBack}
			footer={
				<>
					{isOverLimit && <Notice isError message={t("passage.overLimit", { count: freeSlotCount })} />}
					<Button
						icon="plus"
						label={t("addWords", { count: selectedTerms.length })}
						isDisabled={selectedTerms.length === 0 || isOverLimit}
						onPress={addSelectedTerms}
					/>
				</>
			}
		>
			<EditableTabStrip editor={editor} />
			<View style={styles.heading}>
				<AppText role="heading" variant="heading">
					{t("passage.results")}
				</AppText>
				{selectedTerms.length === 0 ? (
					<Chip
						icon="check-all"
						label={t("passage.tickBest", { count: topTerms.length })}
						onPress={() => setSelectedTerms(topTerms)}
					/>
				) : (
					<Chip icon="close" label={t("passage.clear")} onPress={() => setSelectedTerms([])} />
				)}
			</View>
			<RowGroup>
				{terms.map((term) => (
					<TermRow
						key={term}
						term={term}
						isSelected={selectedTerms.includes(term)}
						onToggle={() => toggleTerm(term)}
					/>
				))}
			</RowGroup>
		</ImportLayout>
	);
}
