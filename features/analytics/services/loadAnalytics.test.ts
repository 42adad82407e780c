import { createFakeStorage, PROFILE_ID } from "@/test/createFakeStorage";
import { seedDocument } from "@/test/seedRecords";
import { seedWritingEvents } from "@/test/seedWritingEvents";
import { loadDocumentSummary, loadTrend } from "./loadAnalytics";

let storage;
let documentId;

beforeEach(async () => {
	storage = await createFakeStorage();
	documentId = seedDocument(storage, {
		title: "Older essay",
		text: "Pasted words log no events.",
		updatedAt: 1,
	}).id;
});

function loadSummary(profileId = PROFILE_ID) {
	return loadDocumentSummary(storage.database, profileId, documentId);
}

describe("loadDocumentSummary", () => {
	it("counts words from the four word sources only", () => {
		seedWritingEvents(storage, documentId, {
			typed_word: 10,
			predicted_word: 5,
			vocab_word: 3,
			dictation: 2,
			spell_fix: 4,
			sentence_spoken: 2,
		});
		expect(loadSummary()).toMatchObject({
			wordCount: 20,
			typedPercentage: 50,
			counts: { predicted_word: 5, spell_fix: 4 },
		});
	});

	it("returns null for a document with text but no events", () => {
		expect(loadSummary()).toBeNull();
	});

	it("counts a gap of two minutes as writing", () => {
		seedWritingEvents(storage, documentId, { typed_word: 6 }, { intervalMs: 120_000 });
		expect(loadSummary().minuteCount).toBe(10);
	});

	it("excludes a longer gap", () => {
		seedWritingEvents(storage, documentId, { typed_word: 31 });
		seedWritingEvents(storage, documentId, { typed_word: 21 }, { startAt: 3_600_000 });
		expect(loadSummary().minuteCount).toBe(5);
	});

	it("ends a sampled timeline on the totals", () => {
		seedWritingEvents(storage, documentId, { typed_word: 900, predicted_word: 113 });
		expect(loadSummary().timeline.at(-1)).toMatchObject({ wordCount: 1013, assistedWordCount: 113 });
	});

	it("returns null for another learner's document", () => {
		seedWritingEvents(storage, documentId, { typed_word: 5 });
		expect(loadSummary("profile-2")).toBeNull();
	});
});

describe("loadTrend", () => {
	it("lists documents with written words, newest first", () => {
		seedWritingEvents(storage, documentId, { typed_word: 5 });
		seedWritingEvents(storage, seedDocument(storage, { title: "Newer essay" }).id, { typed_word: 5 });
		seedDocument(storage, { title: "Imported" });
		expect(loadTrend(storage.database, PROFILE_ID).map((summary) => summary.title)).toEqual([
			"Newer essay",
			"Older essay",
		]);
	});

	it("omits another learner's documents", () => {
		seedWritingEvents(storage, documentId, { typed_word: 5 });
		expect(loadTrend(storage.database, "profile-2")).toEqual([]);
	});
});
