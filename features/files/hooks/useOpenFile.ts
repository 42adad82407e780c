import { create } from "zustand";
import type { ImportedFile } from "@/shared/files/importFile";
import { useFileImport } from "@/shared/files/useFileImport";

interface OpenedFileState {
	/** Kept after the choice, so that the sheet has content while it closes. */
	file: ImportedFile | null;
	isVisible: boolean;
}

export const useOpenedFileState = create<OpenedFileState>(() => ({ file: null, isVisible: false }));

export function showOpenedFile(file: ImportedFile): void {
	useOpenedFileState.setState({ file, isVisible: true });
}

export function hideOpenedFile(): void {
	useOpenedFileState.setState({ isVisible: false });
}

/** Returns the Library's Open file action: pick a file, import it, then ask what to do with it. */
export function useOpenFile(): () => Promise<void> {
	const { importPickedFile } = useFileImport();
	return async () => {
		const file = await importPickedFile();
		if (file) showOpenedFile(file);
	};
}
