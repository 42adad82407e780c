import { useCallback } from "react";
import type { AppDatabase } from "@/db/database";
import { findDocument } from "@/db/repositories/documents";
import { type ItemSummary, listItems } from "@/db/repositories/items";
import { usePlatform } from "@/platform/PlatformContext";
import { useLiveQuery } from "@/shared/data/useLiveQuery";
import { useProfileId } from "@/shared/profiles/ProfileProvider";

interface DocumentTexts {
	/** The learner's documents, newest first. */
	documents: ItemSummary[];
	readText(documentId: string): string;
}

export function useDocumentTexts(): DocumentTexts {
	const services = usePlatform();
	const profileId = useProfileId();
	const items = useLiveQuery(
		["documents"],
		useCallback((database: AppDatabase) => listItems(database, profileId), [profileId]),
	);
	return {
		documents: items.filter((item) => item.type === "document"),
		readText: (documentId) => findDocument(services.database, profileId, documentId)?.plainText ?? "",
	};
}
