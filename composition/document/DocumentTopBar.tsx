import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { FormattingBar } from "@/features/editor/components/FormattingBar";
import { HistoryButtons } from "@/features/editor/components/HistoryButtons";
import type { EditorController } from "@/features/editor/services/EditorController";
import { IconButton } from "@/ui/atoms/IconButton";
import { CollapsibleHeader } from "../writing/CollapsibleHeader";

interface DocumentTopBarProps {
	/** Null omits the editing controls. */
	editor: EditorController | null;
	renderHeader(editingButtons: ReactNode): ReactNode;
}

/** The header, and the formatting row that it toggles. */
export function DocumentTopBar({ editor, renderHeader }: DocumentTopBarProps): ReactElement {
	const { t } = useTranslation("editor");
	const [isFormattingOpen, setIsFormattingOpen] = useState(false);
	const editingButtons = editor && (
		<>
			<HistoryButtons editor={editor} />
			<IconButton
				icon="format-letter-case"
				label={t("format.label")}
				aria-expanded={isFormattingOpen}
				variant={isFormattingOpen ? "raised" : "plain"}
				onPress={() => setIsFormattingOpen(!isFormattingOpen)}
			/>
		</>
	);
	return (
		<CollapsibleHeader>
			{renderHeader(editingButtons)}
			{isFormattingOpen && editor && <FormattingBar editor={editor} />}
		</CollapsibleHeader>
	);
}
