import { StackActions, useNavigation } from "@react-navigation/native";
import { type ReactElement, useEffect } from "react";
import type { Worksheet } from "@/db/schema/worksheets";
import { useEditableCopy } from "@/shared/files/useEditableCopy";
import type { RootRoutes } from "@/shared/navigation/routes";
import { useIncomingFiles } from "../hooks/useIncomingFiles";
import { hideOpenedFile, showOpenedFile, useOpenedFileState } from "../hooks/useOpenFile";
import { useSavedCopyRetry } from "../hooks/useSavedCopyRetry";
import { OpenedFileSheet, type OpenMode } from "./OpenedFileSheet";

/**
 * The file work that belongs to no screen: "Open with", the choice after an import, and retries of failed saves.
 * It stays mounted during an exam, under `AllowedToolsContext`, so that an incoming file is queued.
 */
export function FilesHost(): ReactElement | null {
	const navigation = useNavigation();
	const createEditableCopy = useEditableCopy();
	const { file, isVisible } = useOpenedFileState();
	useIncomingFiles(showOpenedFile);
	useSavedCopyRetry();
	useEffect(() => hideOpenedFile, []);

	/** A file can arrive while another is open, and `navigate` would reuse that screen. */
	function pushScreen<Name extends keyof RootRoutes>(name: Name, params: RootRoutes[Name]): void {
		navigation.dispatch(StackActions.push(name, params));
	}

	async function openWorksheet(worksheet: Worksheet, mode: OpenMode): Promise<void> {
		hideOpenedFile();
		if (mode === "read") return pushScreen("Reader", { worksheetId: worksheet.id });
		if (mode === "worksheet") return pushScreen("Document", { worksheetId: worksheet.id });
		const documentId = await createEditableCopy(worksheet);
		if (documentId) pushScreen("Document", { documentId });
	}

	if (!file) return null;
	return (
		<OpenedFileSheet
			file={file}
			isVisible={isVisible}
			onClose={hideOpenedFile}
			onChoose={(mode) => openWorksheet(file.worksheet, mode)}
		/>
	);
}
