import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { DocumentHeader } from "@/features/editor/components/DocumentHeader";
import { FormattingBar } from "@/features/editor/components/FormattingBar";
import { HistoryButtons } from "@/features/editor/components/HistoryButtons";
import type { DocumentSession } from "@/features/editor/hooks/useDocumentSession";
import { useAllowedTools } from "@/shared/tools/AllowedToolsContext";
import { IconButton } from "@/ui/atoms/IconButton";
import { CollapsibleHeader } from "../writing/CollapsibleHeader";

interface DocumentTopBarProps {
	session: DocumentSession;
	onBack(): void;
}

/** The header, and the formatting row that it toggles. */
export function DocumentTopBar({ session, onBack }: DocumentTopBarProps): ReactElement {
	const { t } = useTranslation("editor");
	const { editor, isReadOnly } = session;
	const { isUnrestricted } = useAllowedTools();
	const [isFormattingOpen, setIsFormattingOpen] = useState(false);
	return (
		<CollapsibleHeader>
			<DocumentHeader session={session} onBack={isUnrestricted ? onBack : undefined}>
				{!isReadOnly && (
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
				)}
			</DocumentHeader>
			{isFormattingOpen && !isReadOnly && <FormattingBar editor={editor} />}
		</CollapsibleHeader>
	);
}
