import { findPicture, insertPicture } from "@/db/repositories/media";
import { getItemDirectory } from "@/shared/data/storagePaths";
import { deleteItem } from "@/shared/items/deleteItem";
import { createFakeStorage, PROFILE_ID } from "@/test/createFakeStorage";
import { seedDocument } from "@/test/seedRecords";
import { copyMedia } from "./copyMedia";

const IMAGE_BYTES = new Uint8Array([1, 2, 3]);
let storage;
let sourceDocument;
let targetDocument;

beforeEach(async () => {
	storage = await createFakeStorage();
	sourceDocument = seedDocument(storage, { title: "Source" });
	targetDocument = seedDocument(storage, { title: "Target" });
	const imagePath = `${getItemDirectory(PROFILE_ID, sourceDocument.id)}/picture-1.png`;
	await storage.fileStore.writeBytes(imagePath, IMAGE_BYTES);
	insertPicture(storage.database, {
		id: "picture-1",
		documentId: sourceDocument.id,
		imagePath,
		mimeType: "image/png",
		width: 10,
		height: 10,
		altText: "",
	});
});

test("the copy keeps its file after the source document is deleted", async () => {
	const copyId = await copyMedia(storage, PROFILE_ID, targetDocument.id, "picture-1");
	await deleteItem(storage, PROFILE_ID, { type: "document", id: sourceDocument.id });
	const { imagePath } = findPicture(storage.database, copyId);
	expect(await storage.fileStore.readBytes(imagePath)).toEqual(IMAGE_BYTES);
});

test("another learner's picture is not copied", async () => {
	expect(await copyMedia(storage, "other-profile", targetDocument.id, "picture-1")).toBeNull();
});

test("an unknown ID is not copied", async () => {
	expect(await copyMedia(storage, PROFILE_ID, targetDocument.id, "deleted")).toBeNull();
});
