import { sql } from "drizzle-orm";
import { findDocument } from "@/db/repositories/documents";
import { listItems } from "@/db/repositories/items";
import { insertUserWord, listUserWords } from "@/db/repositories/userWords";
import { findVocabBar } from "@/db/repositories/vocabBars";
import { findWorksheet } from "@/db/repositories/worksheets";
import { findWorkspace } from "@/db/repositories/workspaces";
import { prepareWritingEventInsert } from "@/db/repositories/writingEvents";
import { copyItem } from "@/shared/items/copyItem";
import { createSettingsStore } from "@/shared/settings/settingsStore";
import { createFakeStorage, PROFILE_ID } from "@/test/createFakeStorage";
import { seedDocument, seedVocabBar, seedWorksheet, seedWorkspace } from "@/test/seedRecords";
import { createLearner, deleteLearner } from "./learners";

const ITEM_CASES = [
	["document", seedDocument, findDocument],
	["vocabBar", seedVocabBar, findVocabBar],
	["workspace", seedWorkspace, findWorkspace],
	["worksheet", seedWorksheet, findWorksheet],
];
let storage;
let otherProfileId;

beforeEach(async () => {
	storage = await createFakeStorage();
	otherProfileId = createLearner(storage, "Learner B");
});

describe("separation between learners", () => {
	it.each(ITEM_CASES)("does not list another learner's %s", async (_type, seedItem) => {
		await seedItem(storage);
		expect(listItems(storage.database, otherProfileId)).toEqual([]);
	});

	it.each(ITEM_CASES)("does not open another learner's %s by ID", async (_type, seedItem, findItem) => {
		const { id } = await seedItem(storage);
		expect(findItem(storage.database, otherProfileId, id)).toBeUndefined();
	});

	it("does not share My words", () => {
		insertUserWord(storage.database, PROFILE_ID, "Eyjafjallajökull");
		expect(listUserWords(storage.database, otherProfileId)).toEqual([]);
	});

	it("does not share the predictor frame", () => {
		createSettingsStore(storage, PROFILE_ID).setState({ predictorFrame: { x: 1, y: 2, w: 300, h: 170 } });
		expect(createSettingsStore(storage, otherProfileId).getState().predictorFrame).toBeNull();
	});
});

describe("deleteLearner", () => {
	it.each(ITEM_CASES)("deletes the learner's %s", async (_type, seedItem) => {
		await seedItem(storage);
		await deleteLearner(storage, PROFILE_ID);
		expect(listItems(storage.database, PROFILE_ID)).toEqual([]);
	});

	it("deletes the learner's writing events", async () => {
		prepareWritingEventInsert(storage.database)([
			{ id: "event-1", documentId: seedDocument(storage).id, type: "typed_word", at: 1 },
		]);
		await deleteLearner(storage, PROFILE_ID);
		expect(storage.database.all(sql`SELECT * FROM writingEvents`)).toEqual([]);
	});

	it("deletes the learner's files", async () => {
		await seedWorksheet(storage);
		await deleteLearner(storage, PROFILE_ID);
		expect(storage.fileStore.files.size).toBe(0);
	});

	it("keeps a bar that was copied to another learner", async () => {
		const { id } = seedVocabBar(storage);
		await copyItem(
			storage,
			{ type: "vocabBar", id },
			{ sourceProfileId: PROFILE_ID, targetProfileId: otherProfileId, title: "Volcanoes" },
		);
		await deleteLearner(storage, PROFILE_ID);
		expect(listItems(storage.database, otherProfileId)).toMatchObject([{ title: "Volcanoes", tabCount: 1 }]);
	});
});
