import { createFakeStorage, PROFILE_ID } from "@/test/createFakeStorage";
import { seedDocument, seedVocabBar } from "@/test/seedRecords";
import { replaceBackupAccount } from "./backupAccounts";
import { summarisePendingRows } from "./backupQueue";

let storage;
let bar;

beforeEach(async () => {
	storage = await createFakeStorage();
	seedDocument(storage);
	bar = seedVocabBar(storage);
	replaceBackupAccount(storage.database, PROFILE_ID, "learner@example.com");
});

describe("summarisePendingRows", () => {
	it("counts the profile and the items from before the sign-in", () => {
		expect(summarisePendingRows(storage.database, PROFILE_ID, [], 1).rowCount).toBe(3);
	});

	it("returns the rows of firstItemIds first", () => {
		const { firstRows } = summarisePendingRows(storage.database, PROFILE_ID, [bar.id], 1);
		expect(firstRows).toMatchObject([{ title: bar.title }]);
	});
});
