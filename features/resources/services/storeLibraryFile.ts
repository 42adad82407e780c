import type { LibraryFile } from "@/api/contract/library";
import type { AppDatabase } from "@/db/database";
import { listVocabBars } from "@/db/repositories/vocabBars";
import { listWorkspaces } from "@/db/repositories/workspaces";
import { i18next } from "@/locales/i18n";
import type { PlatformServices } from "@/platform/PlatformServices";
import { appendTitleSuffix } from "@/shared/items/titles";
import { createVocabBar } from "@/shared/vocabulary/createVocabBar";
import { findLocalCopy, type LocalItem } from "../model/localCopies";
import { storeLibraryWorkspace } from "./storeLibraryWorkspace";

export function listLocalItems(database: AppDatabase, profileId: string): LocalItem[] {
	return [...listVocabBars(database, profileId), ...listWorkspaces(database, profileId)];
}

/** Stores an editable copy, or returns false if this version has one. A newer version is added beside the older copy. */
export function storeLibraryFile(
	services: Pick<PlatformServices, "database" | "createId">,
	profileId: string,
	file: LibraryFile,
): boolean {
	const copy = findLocalCopy(file, listLocalItems(services.database, profileId));
	if (copy && !copy.isOutdated) return false;
	const itemType = file.type === "workspace" ? "workspace" : "vocabBar";
	const title = copy
		? appendTitleSuffix(file.title, i18next.t("resources:newVersionSuffix"), itemType)
		: file.title;
	if (file.type === "workspace") storeLibraryWorkspace(services, profileId, { ...file, title });
	else createVocabBar(services, profileId, { title, tabs: file.tabs, libraryItem: file });
	return true;
}
