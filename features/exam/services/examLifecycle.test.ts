import { findDocument } from "@/db/repositories/documents";
import { findActiveExamSession } from "@/db/repositories/examSessions";
import { listItems } from "@/db/repositories/items";
import { findWorksheet } from "@/db/repositories/worksheets";
import { worksheets } from "@/db/schema/worksheets";
import { deleteItem } from "@/shared/items/deleteItem";
import { createFakeStorage, PROFILE_ID } from "@/test/createFakeStorage";
import { CANDIDATE, seedExam } from "@/test/seedExam";
import { seedVocabBar, seedWorksheet } from "@/test/seedRecords";

const USED_PAPER_COLUMNS = {
	fieldValues: { "box-1": "Old answer" },
	answerBoxes: [{ fieldName: "box-1", pageIndex: 0, x: 0, y: 0, w: 1, h: 0.1 }],
	writtenFieldNames: ["box-1"],
	readingPosition: { pageIndex: 3, paragraphIndex: 0, characterOffset: 0 },
};

let storage;

beforeEach(async () => {
	storage = await createFakeStorage();
});

describe("an exam on a paper that was used before", () => {
	let paper;
	let exam;

	beforeEach(async () => {
		paper = await seedWorksheet(storage, USED_PAPER_COLUMNS);
		exam = await seedExam(storage, { worksheetId: paper.id });
	});

	it("starts in a blank document", () => {
		expect(findDocument(storage.database, PROFILE_ID, exam.documentId).plainText).toBe("");
	});

	it("has an unanswered copy of the paper", () => {
		const { fieldValues, answerBoxes, writtenFieldNames, readingPosition } = findWorksheet(
			storage.database,
			PROFILE_ID,
			exam.worksheetId,
		);
		expect([fieldValues, answerBoxes, writtenFieldNames, readingPosition]).toEqual([{}, [], [], null]);
	});

	it("leaves the original's answers unchanged", () => {
		expect(findWorksheet(storage.database, PROFILE_ID, paper.id)).toMatchObject(USED_PAPER_COLUMNS);
	});

	it("adds only the script to the Library", () => {
		const itemIds = listItems(storage.database, PROFILE_ID).map(({ id }) => id);
		expect(new Set(itemIds)).toEqual(new Set([paper.id, exam.documentId]));
	});

	it("deletes its copy with the script", async () => {
		await deleteItem(storage, PROFILE_ID, { type: "document", id: exam.documentId });
		expect(storage.database.select().from(worksheets).all()).toMatchObject([{ id: paper.id }]);
		expect([...storage.fileStore.files.keys()]).toEqual([paper.filePath]);
	});
});

test("another learner has no active exam", async () => {
	await seedExam(storage);
	expect(findActiveExamSession(storage.database, "profile-2")).toBeUndefined();
});

test("candidate details are trimmed", async () => {
	const exam = await seedExam(storage, { candidate: { ...CANDIDATE, centreNumber: " 58231 " } });
	expect(exam.candidate).toEqual(CANDIDATE);
});

test.each([
	{ vocab: true, allowedBarIds: ["bar-1"], expectedBarIds: ["bar-1"] },
	{ vocab: true, allowedBarIds: [], expectedBarIds: [] },
	{ vocab: false, allowedBarIds: ["bar-1"], expectedBarIds: [] },
])(
	"vocab $vocab with bars $allowedBarIds allows $expectedBarIds",
	async ({ vocab, allowedBarIds, expectedBarIds }) => {
		seedVocabBar(storage, { id: "bar-1" });
		expect(await seedExam(storage, { allowed: { vocab }, allowedBarIds })).toMatchObject({
			allowed: { vocab: expectedBarIds.length > 0 },
			allowedBarIds: expectedBarIds,
		});
	},
);
