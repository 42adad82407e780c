import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { usePlatform } from "@/platform/PlatformContext";
import type { Autosave } from "@/shared/autosave/Autosave";
import { useAutosave } from "@/shared/autosave/useAutosave";
import { useProfileId } from "@/shared/profiles/ProfileProvider";
import { type WorkspaceContent, WorkspaceEditor } from "../services/WorkspaceEditor";
import { WorkspaceStorage } from "../services/WorkspaceStorage";

export interface OpenWorkspace {
	editor: WorkspaceEditor;
	storage: WorkspaceStorage;
	autosave: Autosave<WorkspaceContent>;
}

/** Opens a workspace for the lifetime of the screen, and saves its changes. */
export function useWorkspace(workspaceId: string | undefined): OpenWorkspace {
	const { t } = useTranslation("workspace");
	const services = usePlatform();
	const profileId = useProfileId();
	const [storage] = useState(
		() => new WorkspaceStorage(services, { profileId, workspaceId, defaultTitle: t("untitled") }),
	);
	const [editor] = useState(
		() => new WorkspaceEditor(storage.workspaceId, storage.loadContent(), services.createId),
	);
	const autosave = useAutosave<WorkspaceContent>((content) => storage.saveContent(content));

	useEffect(() => {
		const unsubscribe = editor.store.subscribe(({ history, customTitle }, previous) => {
			if (history.present !== previous.history.present || customTitle !== previous.customTitle)
				autosave.schedule(editor.getContent());
		});
		// Runs after useAutosave's own clean-up, which makes the last save.
		return () => {
			unsubscribe();
			storage.deleteUnusedMedia().catch((error: unknown) => console.warn("deleteUnusedMedia failed", error));
		};
	}, [editor, storage, autosave]);

	return { editor, storage, autosave };
}
