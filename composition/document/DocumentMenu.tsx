import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AnalyticsRow } from "@/features/analytics/components/AnalyticsRow";
import type { DocumentSession } from "@/features/editor/hooks/useDocumentSession";
import { FileActionTiles } from "@/features/files/components/FileActionTiles";
import { useDocumentFileActions } from "@/features/files/hooks/useDocumentFileActions";
import { CheckSpellingRow } from "@/features/spelling/components/CheckSpellingRow";
import { useAllowedTools } from "@/shared/tools/AllowedToolsContext";
import { ListRow } from "@/ui/molecules/ListRow";
import { RowGroup } from "@/ui/molecules/RowGroup";
import { Sheet } from "@/ui/molecules/Sheet";

interface DocumentMenuProps {
	session: DocumentSession;
	isVisible: boolean;
	onClose(): void;
	onFind(): void;
}

export function DocumentMenu({ session, isVisible, onClose, onFind }: DocumentMenuProps): ReactElement {
	const { t } = useTranslation("editor");
	const allowedTools = useAllowedTools();
	const { runFileAction, formatSheet } = useDocumentFileActions(session);

	function closeAndRun(action: () => void): void {
		onClose();
		action();
	}

	return (
		<>
			<Sheet isVisible={isVisible} title={t("menu.title")} onClose={onClose}>
				<FileActionTiles onPress={(action) => closeAndRun(() => runFileAction(action))} />
				<RowGroup isPlain>
					{allowedTools.spell && !session.isReadOnly && (
						<CheckSpellingRow bridge={session.editor.bridge} onStart={onClose} />
					)}
					<ListRow icon="magnify" label={t("menu.find")} onPress={() => closeAndRun(onFind)} />
					<AnalyticsRow documentId={session.details.id} onCloseMenu={onClose} />
				</RowGroup>
			</Sheet>
			{formatSheet}
		</>
	);
}
