import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AnalyticsRow } from "@/features/analytics/components/AnalyticsRow";
import type { DocumentSession } from "@/features/editor/hooks/useDocumentSession";
import { ExamModeRow } from "@/features/exam/components/ExamModeRow";
import { FileActionTiles } from "@/features/files/components/FileActionTiles";
import { useDocumentFileActions } from "@/features/files/hooks/useDocumentFileActions";
import { CheckSpellingRow } from "@/features/spelling/components/CheckSpellingRow";
import { ListRow } from "@/ui/molecules/ListRow";
import { RowGroup } from "@/ui/molecules/RowGroup";
import { Sheet } from "@/ui/molecules/Sheet";
import { useScriptFileActions } from "../exam/useScriptFileActions";

interface DocumentMenuProps {
	session: DocumentSession;
	isExamScript: boolean;
	isVisible: boolean;
	onClose(): void;
	onFind(): void;
}

export function DocumentMenu({
	session,
	isExamScript,
	isVisible,
	onClose,
	onFind,
}: DocumentMenuProps): ReactElement {
	const { t } = useTranslation("editor");
	const documentActions = useDocumentFileActions(session);
	const scriptActions = useScriptFileActions(session.details.id);
	const { runFileAction, formatSheet } = isExamScript ? scriptActions : documentActions;

	function closeAndRun(action: () => void): void {
		onClose();
		action();
	}

	return (
		<>
			<Sheet isVisible={isVisible} title={t("menu.title")} onClose={onClose}>
				<FileActionTiles
					isReadOnly={session.isReadOnly}
					onPress={(action) => closeAndRun(() => runFileAction(action))}
				/>
				<RowGroup isPlain>
					{!session.isReadOnly && <CheckSpellingRow bridge={session.editor.bridge} onStart={onClose} />}
					<ListRow icon="magnify" label={t("menu.find")} onPress={() => closeAndRun(onFind)} />
					<AnalyticsRow documentId={session.details.id} onCloseMenu={onClose} />
					<ExamModeRow worksheetId={session.details.worksheetId} onCloseMenu={onClose} />
				</RowGroup>
			</Sheet>
			{formatSheet}
		</>
	);
}
