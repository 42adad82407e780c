import { randomBytes } from "node:crypto";
import { insertPicture, insertVoiceNote } from "@/db/repositories/media";
import { renameProfile } from "@/db/repositories/profiles";
import { insertUserWord } from "@/db/repositories/userWords";
import { saveWorkspace } from "@/db/repositories/workspaces";
import { examSessions } from "@/db/schema/examSessions";
import { getItemDirectory } from "@/shared/data/storagePaths";
import { PROFILE_ID } from "./createFakeStorage";
import { seedDocument, seedVocabBar, seedWorksheet, seedWorkspace } from "./seedRecords";
import { seedWritingEvents } from "./seedWritingEvents";

const CONTENT_TABLES = [
	"documents",
	"voiceNotes",
	"pictures",
	"writingEvents",
	"examSessions",
	"vocabBars",
	"vocabTabs",
	"workspaces",
	"cells",
	"links",
	"worksheets",
	"userWords",
];

async function seedFile({ fileStore, createId }, itemId, extension) {
	const path = `${getItemDirectory(PROFILE_ID, itemId)}/${createId()}.${extension}`;
	await fileStore.writeBytes(path, randomBytes(500));
	return path;
}

async function seedVoiceNote(storage, itemId, columns) {
	const audioPath = await seedFile(storage, itemId, "m4a");
	insertVoiceNote(storage.database, { audioPath, durationSec: 4, createdAt: 1, ...columns });
}

async function seedDocumentWithMedia(storage, columns) {
	const voiceNoteId = storage.createId();
	const pictureId = storage.createId();
	const content = [
		{ type: "text", text: "Eyjafjallajökull erupted 🌋", marks: [{ type: "bold" }] },
		{ type: "voiceNote", attrs: { voiceNoteId } },
		{ type: "picture", attrs: { pictureId } },
	];
	const body = { type: "doc", content: [{ type: "paragraph", attrs: { textAlign: "center" }, content }] };
	const { id: documentId } = seedDocument(storage, { body, ...columns });
	await seedVoiceNote(storage, documentId, {
		id: voiceNoteId,
		ownerType: "document",
		ownerId: documentId,
		documentId,
	});
	const imagePath = await seedFile(storage, documentId, "png");
	insertPicture(storage.database, {
		id: pictureId,
		documentId,
		imagePath,
		mimeType: "image/png",
		width: 80,
		height: 60,
	});
	seedWritingEvents(storage, documentId, { typed_word: 500, spell_fix: 20 });
}

async function seedWorkspaceWithMedia(storage) {
	const workspace = seedWorkspace(storage, { cellTexts: ["Volcanoes", null, null] });
	const [textCell, voiceCell, pictureCell] = workspace.cells;
	const voiceNoteId = storage.createId();
	const imagePath = await seedFile(storage, workspace.id, "jpeg");
	const cells = [
		textCell,
		{ ...voiceCell, kind: "voice", voiceNoteId },
		{ ...pictureCell, kind: "picture", imagePath, imageAspectRatio: 1.5 },
	];
	saveWorkspace(storage.database, { ...workspace, cells });
	const owner = { ownerType: "workspaceCell", ownerId: voiceCell.id, workspaceId: workspace.id };
	await seedVoiceNote(storage, workspace.id, { id: voiceNoteId, ...owner });
}

async function seedAnsweredExamPaper(storage, barId) {
	const { id: worksheetId, title } = await seedWorksheet(storage, {
		bytes: randomBytes(500),
		fieldValues: { box1: "Plates move apart." },
		answerBoxes: [{ fieldName: "box1", pageIndex: 0, x: 0.1, y: 0.2, w: 0.5, h: 0.1 }],
		writtenFieldNames: ["box1"],
	});
	const examSessionId = storage.createId();
	const answers = seedDocument(storage, { title, text: "Plates move apart.", format: "pdf", worksheetId });
	const script = seedDocument(storage, { title: "Geography exam", worksheetId, examSessionId });
	seedWritingEvents(storage, answers.id, { typed_word: 3 });
	const session = {
		id: examSessionId,
		profileId: PROFILE_ID,
		documentId: script.id,
		worksheetId,
		allowed: { speech: true, prediction: false, spell: false, vocab: true, dictation: false },
		allowedBarIds: [barId],
		candidate: { name: "Learner A", candidateNumber: "0042", centreNumber: "12345", paper: "Geography" },
		exits: [{ leftAt: 20, returnedAt: 30, isRestart: true }],
		state: "ended",
		startedAt: 10,
		endedAt: 40,
	};
	storage.database.insert(examSessions).values(session).run();
}

/** Seeds a row in every content table, and a file of every kind. */
export async function seedEveryKind(storage) {
	renameProfile(storage.database, PROFILE_ID, "Learner A");
	insertUserWord(storage.database, PROFILE_ID, "Eyjafjallajökull");
	const bar = seedVocabBar(storage);
	const questions = await seedWorksheet(storage, { title: "Questions", format: "docx" });
	await seedDocumentWithMedia(storage, {
		vocabBarId: bar.id,
		vocabTabId: bar.tabs[0].id,
		worksheetId: questions.id,
	});
	await seedWorkspaceWithMedia(storage);
	await seedAnsweredExamPaper(storage, bar.id);
}

/** Returns the content tables of a device with one profile, whose ID is replaced so that devices can be compared. */
export async function readContentTables(queryDatabase) {
	const [profile] = await queryDatabase("SELECT id, name FROM profiles");
	const tables = { profile };
	for (const table of CONTENT_TABLES)
		tables[table] = await queryDatabase(`SELECT * FROM ${table} ORDER BY 1, 2`);
	return JSON.parse(JSON.stringify(tables).replaceAll(profile.id, PROFILE_ID));
}
