import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import type { DocumentSession } from "@/features/editor/hooks/useDocumentSession";
import { CheckSpellingRow } from "@/features/spelling/components/CheckSpellingRow";
import { useAllowedTools } from "@/shared/tools/AllowedToolsContext";
import { ListRow } from "@/ui/molecules/ListRow";
import { RowGroup } from "@/ui/molecules/RowGroup";
import { Sheet } from "@/ui/molecules/Sheet";

interface ExamMenuProps {
	session: DocumentSession;
	isVisible: boolean;
	onClose(): void;
	onEnd(): void;
}

/** Replaces the Document menu. It has no Find, whose native text fields would accept any paste. */
export function ExamMenu({ session, isVisible, onClose, onEnd }: ExamMenuProps): ReactElement {
	const { t } = useTranslation(["exam", "editor"]);
	const allowedTools = useAllowedTools();
	const saveStatus = useStore(session.autosave.statusStore);
	return (
		<Sheet
			isVisible={isVisible}
			title={session.details.title}
			caption={t(`editor:save.${saveStatus}`)}
			onClose={onClose}
		>
			<RowGroup isPlain>
				{allowedTools.spell && <CheckSpellingRow bridge={session.editor.bridge} onStart={onClose} />}
				<ListRow
					icon="lock-outline"
					label={t("endExam")}
					onPress={() => {
						onClose();
						onEnd();
					}}
				/>
			</RowGroup>
		</Sheet>
	);
}
