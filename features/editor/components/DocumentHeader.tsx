import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { applyStorageChange } from "@/shared/data/applyStorageChange";
import { MAX_TITLE_LENGTHS } from "@/shared/items/titles";
import { ScreenHeader } from "@/ui/molecules/ScreenHeader";
import { TextPromptSheet } from "@/ui/molecules/TextPromptSheet";
import type { DocumentSession } from "../hooks/useDocumentSession";

interface DocumentHeaderProps {
	session: DocumentSession;
	/** Without it, the header has no Back button. */
	onBack?(): void;
	/** Icon buttons at the trailing edge. */
	children?: ReactNode;
}

/** Shows the title, the save status and the word count. Tapping the title renames the document. */
export function DocumentHeader({ session, onBack, children }: DocumentHeaderProps): ReactElement {
	const { t } = useTranslation(["editor", "common"]);
	const { details, editor, autosave, isStored, isReadOnly } = session;
	const [isRenaming, setIsRenaming] = useState(false);
	const saveStatus = useStore(autosave.statusStore);
	const hasUnsentChanges = useStore(editor.store, (state) => state.hasUnsentChanges);
	const wordCount = useStore(editor.store, (state) => (state.status === "loaded" ? state.wordCount : null));

	function getStatusText(): string {
		if (isReadOnly) return t("readOnly");
		if (saveStatus !== "saved") return t(`save.${saveStatus}`);
		if (hasUnsentChanges) return t("save.pending");
		return isStored ? t("save.saved") : t("newDocument");
	}

	const wordCountText = wordCount === null ? "" : ` · ${t("common:items.wordCount", { count: wordCount })}`;
	return (
		<>
			<ScreenHeader
				title={details.title}
				subtitle={getStatusText() + wordCountText}
				subtitleTone={saveStatus === "failed" ? "danger" : "textSecondary"}
				onBack={onBack}
				onRename={isReadOnly ? undefined : () => setIsRenaming(true)}
			>
				{children}
			</ScreenHeader>
			<TextPromptSheet
				isVisible={isRenaming}
				title={t("renameTitle")}
				label={t("titleLabel")}
				initialValue={details.title}
				maxLength={MAX_TITLE_LENGTHS.document}
				onSubmit={(title) => applyStorageChange(() => session.rename(title))}
				onClose={() => setIsRenaming(false)}
			/>
		</>
	);
}
