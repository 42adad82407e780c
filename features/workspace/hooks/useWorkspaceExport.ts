import { useTranslation } from "react-i18next";
import { usePlatform } from "@/platform/PlatformContext";
import { applyStorageChange } from "@/shared/data/applyStorageChange";
import { useProfileId } from "@/shared/profiles/ProfileProvider";
import { createVocabBar } from "@/shared/vocabulary/createVocabBar";
import { showToast } from "@/ui/molecules/ToastHost";
import { buildBranchOutline, buildOutline, type OutlineRow } from "../model/outline";
import { deriveTitle } from "../model/title";
import { createVocabularyTabs } from "../model/vocabularyTabs";
import { createDocumentFromOutline } from "../services/createDocumentFromOutline";
import type { OpenWorkspace } from "./useWorkspace";

export interface ExportNavigation {
	onOpenDocument(documentId: string): void;
	onOpenVocabBar(barId: string): void;
}

export interface WorkspaceExport {
	sendMap(): void;
	sendBranch(cellId: string): void;
	createBar(): void;
}

/** Each action creates a new item from the map and opens it. */
export function useWorkspaceExport(
	{ editor, storage }: OpenWorkspace,
	{ onOpenDocument, onOpenVocabBar }: ExportNavigation,
): WorkspaceExport {
	const { t } = useTranslation("workspace");
	const services = usePlatform();
	const profileId = useProfileId();

	function sendRows(rows: OutlineRow[], title = storage.getTitle(editor.getContent())): void {
		const { voiceNotes } = editor.getContent();
		void applyStorageChange(async () =>
			onOpenDocument(await createDocumentFromOutline(services, { profileId, title, rows, voiceNotes })),
		);
	}

	function storeBar(): void {
		const content = editor.getContent();
		const tabs = createVocabularyTabs(content.map, t("bar.mainTab"));
		const { barId, omittedWords } = createVocabBar(services, profileId, {
			title: storage.getTitle(content),
			tabs,
		});
		if (omittedWords.length > 0) showToast({ message: t("bar.omitted", { count: omittedWords.length }) });
		editor.setMode("select");
		onOpenVocabBar(barId);
	}

	return {
		sendMap: () => sendRows(buildOutline(editor.getContent().map)),
		sendBranch: (cellId) => {
			const rows = buildBranchOutline(editor.getContent().map, cellId);
			sendRows(rows, deriveTitle(rows.map((row) => row.cell)));
		},
		createBar: () => void applyStorageChange(storeBar),
	};
}
