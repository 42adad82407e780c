import { deleteItemRows } from "@/db/repositories/items";
import { documents } from "@/db/schema/documents";
import { createPlainBody } from "@/shared/text/richText";
import { createFakeStorage, PROFILE_ID } from "@/test/createFakeStorage";
import { seedDocument, seedVocabBar } from "@/test/seedRecords";
import { createDraft, openDraft } from "./DocumentDraft";

let dependencies;
beforeEach(async () => {
	dependencies = { ...(await createFakeStorage()), profileId: PROFILE_ID, defaultTitle: "Untitled" };
});

function listDocuments() {
	return dependencies.database.select().from(documents).all();
}

describe("DocumentDraft", () => {
	it("stores no row for whitespace", () => {
		createDraft(dependencies, {}).saveBody(createPlainBody(" \n"));
		expect(listDocuments()).toEqual([]);
	});

	it("takes the title from the first line on every save", () => {
		const draft = createDraft(dependencies, {});
		draft.saveBody(createPlainBody("Vol"));
		draft.saveBody(createPlainBody("Volcanoes\nRock melts."));
		expect(listDocuments()).toMatchObject([{ title: "Volcanoes", wordCount: 3 }]);
	});

	it("keeps a custom title", () => {
		const draft = createDraft(dependencies, {});
		draft.rename("Homework");
		draft.saveBody(createPlainBody("Volcanoes"));
		expect(listDocuments()).toMatchObject([{ title: "Homework" }]);
	});

	it("stores columns that were set before the first save", () => {
		const bar = seedVocabBar(dependencies);
		const draft = createDraft(dependencies, {});
		draft.updateColumns({ vocabBarId: bar.id });
		draft.saveBody(createPlainBody("Magma"));
		expect(listDocuments()).toMatchObject([{ vocabBarId: bar.id }]);
	});

	it("saves when its bar was deleted before the first save", () => {
		const bar = seedVocabBar(dependencies);
		const draft = createDraft(dependencies, { vocabBarId: bar.id });
		deleteItemRows(dependencies.database, { type: "vocabBar", id: bar.id });
		draft.saveBody(createPlainBody("Magma"));
		expect(listDocuments()).toMatchObject([{ plainText: "Magma", vocabBarId: null }]);
	});

	it("does not open another profile's document", () => {
		const { id } = seedDocument(dependencies);
		expect(openDraft({ ...dependencies, profileId: "profile-2" }, id)).toBeNull();
	});

	it("never treats an existing document as abandoned", () => {
		const draft = openDraft(dependencies, seedDocument(dependencies, { hasCustomTitle: false }).id);
		draft.saveBody(createPlainBody(""));
		expect(draft.isAbandoned()).toBe(false);
	});
});
