import { FAKE_LIBRARY_FILES } from "@/dev/fakeLibrary/items";
import { createFakeStorage, PROFILE_ID } from "@/test/createFakeStorage";
import { listLocalItems, storeLibraryFile } from "./storeLibraryFile";

test.each(["vocabbar", "workspace"])(
	"storeLibraryFile stores one version of a %s only once",
	async (type) => {
		const storage = await createFakeStorage();
		const file = FAKE_LIBRARY_FILES.find((candidate) => candidate.type === type);
		storeLibraryFile(storage, PROFILE_ID, file);
		storeLibraryFile(storage, PROFILE_ID, file);
		expect(listLocalItems(storage.database, PROFILE_ID)).toHaveLength(1);
	},
);
