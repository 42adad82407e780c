import type { AppDatabase } from "@/db/database";
import { insertDocument, updateDocument } from "@/db/repositories/documents";
import { insertExamSession, updateExamSession } from "@/db/repositories/examSessions";
import { findWorksheet, updateWorksheet } from "@/db/repositories/worksheets";
import type { ExamSession } from "@/db/schema/examSessions";
import { i18next } from "@/locales/i18n";
import type { PlatformServices } from "@/platform/PlatformServices";
import { copyItem } from "@/shared/items/copyItem";
import { MAX_TITLE_LENGTHS } from "@/shared/items/titles";
import { createBodyColumns, createPlainBody } from "@/shared/text/richText";
import { truncateText } from "@/shared/text/truncateText";
import { type ExamSetup, normaliseSetup } from "../model/examSetup";

const UNANSWERED_COLUMNS = { fieldValues: {}, answerBoxes: [], writtenFieldNames: [], readingPosition: null };

function createScriptTitle(paper: string | undefined): string {
	const title = paper ? i18next.t("exam:scriptTitle", { paper }) : i18next.t("exam:untitledScript");
	return truncateText(title, MAX_TITLE_LENGTHS.document);
}

/** Creates an active session with a blank document and its own unanswered copy of the paper. */
export async function startExam(
	services: Pick<PlatformServices, "database" | "fileStore" | "createId">,
	profileId: string,
	setup: ExamSetup,
): Promise<void> {
	const { database, createId } = services;
	const { allowed, allowedBarIds, candidate } = normaliseSetup(setup);
	const paper = setup.worksheetId ? findWorksheet(database, profileId, setup.worksheetId) : undefined;
	const profileIds = { sourceProfileId: profileId, targetProfileId: profileId };
	const worksheetId = paper
		? await copyItem(services, { type: "worksheet", id: paper.id }, { ...profileIds, title: paper.title })
		: null;
	const examSessionId = createId();
	const documentId = createId();
	const startedAt = Date.now();
	database.transaction((transaction) => {
		if (worksheetId) updateWorksheet(transaction, worksheetId, UNANSWERED_COLUMNS);
		insertDocument(transaction, {
			id: documentId,
			profileId,
			title: createScriptTitle(candidate.paper || paper?.title),
			hasCustomTitle: true,
			worksheetId,
			examSessionId,
			vocabBarId: allowedBarIds.at(0),
			createdAt: startedAt,
			updatedAt: startedAt,
			...createBodyColumns(createPlainBody("")),
		});
		insertExamSession(transaction, {
			id: examSessionId,
			profileId,
			documentId,
			worksheetId,
			allowed,
			allowedBarIds,
			candidate,
			exits: [],
			state: "active",
			startedAt,
		});
	});
}

/** Makes the script read-only. Save every editor first. */
export function endExam(database: AppDatabase, { id, documentId }: ExamSession): void {
	const endedAt = Date.now();
	database.transaction((transaction) => {
		updateDocument(transaction, documentId, { updatedAt: endedAt });
		updateExamSession(transaction, id, { state: "ended", endedAt });
	});
}
