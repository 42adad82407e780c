import { createFakeStorage, PROFILE_ID } from "@/test/createFakeStorage";
import { seedDocument, seedVocabBar, seedWorksheet, seedWorkspace } from "@/test/seedRecords";
import { findDocument } from "./documents";
import { listItems, renameItem } from "./items";

let storage;

beforeEach(async () => {
	storage = await createFakeStorage();
});

function listTitles(query) {
	return listItems(storage.database, PROFILE_ID, query).map((item) => item.title);
}

describe("listItems", () => {
	it("sorts every type newest first", async () => {
		seedDocument(storage, { title: "Essay", updatedAt: 2 });
		seedVocabBar(storage, { title: "Bar", updatedAt: 4 });
		seedWorkspace(storage, { title: "Plan", updatedAt: 1 });
		await seedWorksheet(storage, { title: "Paper", updatedAt: 3 });
		expect(listTitles()).toEqual(["Bar", "Paper", "Essay", "Plan"]);
	});

	it("omits the document that holds a PDF's answers", () => {
		seedDocument(storage, { format: "pdf" });
		expect(listTitles()).toEqual([]);
	});

	it.each(["cafe", "CAFÉ", "cafe\u0301", "  erupts   etna's ", "Etna’s", "100%", "[1]"])(
		"finds a document by %j",
		(query) => {
			seedDocument(storage, { title: "Café notes", text: "Etna’s cone erupts 100% [1]" });
			seedDocument(storage, { title: "Other", text: "Rivers 1000" });
			expect(listTitles(query)).toEqual(["Café notes"]);
		},
	);

	it.each(["*", "?", "%", "' OR 1=1 --"])("treats %j as text", (query) => {
		seedDocument(storage, { title: "Essay", text: "Rivers" });
		expect(listTitles(query)).toEqual([]);
	});

	it("finds a bar by one of its words", () => {
		seedVocabBar(storage, { title: "Volcanoes", tabs: { Inside: ["magma"] } });
		seedVocabBar(storage, { title: "Rivers", tabs: { Parts: ["delta"] } });
		expect(listTitles("magma")).toEqual(["Volcanoes"]);
	});
});

describe("renameItem", () => {
	it("stops a document's title following its first line", () => {
		const { id } = seedDocument(storage, { hasCustomTitle: false });
		renameItem(storage.database, { type: "document", id }, "Homework");
		expect(findDocument(storage.database, PROFILE_ID, id)).toMatchObject({
			title: "Homework",
			hasCustomTitle: true,
		});
	});
});
