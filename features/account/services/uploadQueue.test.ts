import { BACKUP_KINDS, MAX_BACKUP_ACCOUNT_BYTES, MAX_BACKUP_ITEM_BYTES } from "@/api/contract/backup";
import { listItems } from "@/db/repositories/items";
import { updateWorksheet } from "@/db/repositories/worksheets";
import { deleteItem } from "@/shared/items/deleteItem";
import { setUpBackupTests } from "@/test/BackupDevice";
import { PROFILE_ID } from "@/test/createFakeStorage";
import { seedEveryKind } from "@/test/seedEveryKind";
import { seedDocument, seedVocabBar, seedWorksheet } from "@/test/seedRecords";
import { seedWritingEvents } from "@/test/seedWritingEvents";

const fixture = setUpBackupTests();
let device;
let essay;

beforeEach(async () => {
	device = await fixture.createDevice();
	essay = seedDocument(device, { sourceUri: "content://drive/essay" });
});

it("sends nothing while backup is off", async () => {
	await device.engine.runPass();
	expect(await device.listServerKinds()).toEqual([]);
});

it("sends nothing while the learner is typing", async () => {
	device.isTyping = true;
	await device.backUpItems();
	expect(await device.listServerKinds()).toEqual([]);
});

it("uploads every kind", async () => {
	await seedEveryKind(device);
	await device.backUpItems();
	expect(new Set(await device.listServerKinds())).toEqual(new Set(BACKUP_KINDS));
});

it("omits the save location and the profile ID", async () => {
	await device.backUpItems();
	expect(await device.readServerText(`document/${essay.id}`)).not.toMatch(/content:\/\/|profile-1/);
});

it("keeps an item pending that is edited during its upload", async () => {
	fixture.interceptRequest("PUT /backup/document", () => device.editDocument(essay.id, "Later."));
	await device.backUpItems();
	await device.engine.runPass();
	expect(await device.readServerText(`document/${essay.id}`)).toContain("Later.");
});

it("deletes the backup of deleted items, with their attachments", async () => {
	await seedEveryKind(device);
	await device.backUpItems();
	for (const item of listItems(device.database, PROFILE_ID)) await deleteItem(device, PROFILE_ID, item);
	await device.engine.runPass();
	expect(await device.listServerKinds()).toEqual(["profile"]);
});

describe("after a complete backup", () => {
	it("makes no request", async () => {
		await device.backUpItems();
		const requests = fixture.recordRequests();
		await device.engine.runPass();
		expect(requests).toEqual([]);
	});

	it("uploads only the changed item", async () => {
		await seedEveryKind(device);
		await device.backUpItems();
		const uploads = fixture.recordRequests("PUT");
		device.editDocument(essay.id, "Changed.");
		await device.engine.runPass();
		expect(uploads).toEqual([`PUT /backup/document/${essay.id}`]);
	});

	it("uploads only the last chunk of a long history", async () => {
		seedWritingEvents(device, essay.id, { typed_word: 1200 });
		await device.backUpItems();
		const uploads = fixture.recordRequests("PUT /backup/writingEvents");
		seedWritingEvents(device, essay.id, { typed_word: 1 });
		await device.engine.runPass();
		expect(uploads).toHaveLength(1);
	});

	it("queues a change that leaves updatedAt alone", async () => {
		const worksheet = await seedWorksheet(device);
		await device.backUpItems();
		updateWorksheet(device.database, worksheet.id, { viewMode: "text" });
		expect(device.listPendingTitles()).toEqual([worksheet.title]);
	});

	it("queues a document that a foreign key changes", async () => {
		const bar = seedVocabBar(device);
		seedDocument(device, { title: "With a bar", vocabBarId: bar.id });
		await device.backUpItems();
		await deleteItem(device, PROFILE_ID, { type: "vocabBar", id: bar.id });
		expect(device.listPendingTitles()).toEqual([null, "With a bar"]);
	});

	it("uploads a change of settings", async () => {
		await device.backUpItems();
		device.settingsStore.setState({ fontSize: 31 });
		await device.engine.runPass();
		expect(await device.readServerText("profile/settings")).toContain('"fontSize":31');
	});

	it("ignores a move of the predictor", async () => {
		await device.backUpItems();
		device.settingsStore.setState({ predictorFrame: { x: 1, y: 2, w: 300, h: 170 } });
		expect(device.listPendingTitles()).toEqual([]);
	});
});

describe("when the server stops mid-upload", () => {
	beforeEach(async () => {
		await seedWorksheet(device, { bytes: new Uint8Array(5_000_000) });
		await fixture.interruptServer("PUT /backup/worksheetFile", () => device.backUpItems());
	});

	it("keeps the item pending", () => {
		expect(device.listPendingTitles()).toEqual(["Plate boundaries"]);
	});

	it("stores no manifest without its file", async () => {
		expect(await device.listServerKinds()).toEqual(["document", "profile"]);
	});

	it("finishes after a restart of the app", async () => {
		await device.closeApp();
		device.launchApp();
		await device.engine.runPass();
		expect(await device.listServerKinds()).toEqual(["document", "profile", "worksheet", "worksheetFile"]);
	});

	it("retries on reconnecting", async () => {
		const request = new Promise((resolve) => fixture.observeRequests(resolve));
		device.network.setConnected(true);
		expect(await request).toMatch("/backup");
	});
});

describe("when the database restarts", () => {
	beforeEach(async () => {
		await fixture.server.database.setAvailable(false);
		await device.backUpItems();
		device.editDocument(essay.id, "Written during the restart.");
		await device.engine.runPass();
		await fixture.server.database.setAvailable(true);
	});

	it("reports the failure once", () => {
		expect(device.notices).toEqual(["uploadFailed"]);
	});

	it("uploads the latest text afterwards", async () => {
		await device.engine.runPass();
		expect(await device.readServerText(`document/${essay.id}`)).toContain("Written during the restart.");
	});
});

describe("with a file over 30 MB", () => {
	let worksheet;

	beforeEach(async () => {
		worksheet = await seedWorksheet(device, { bytes: new Uint8Array(MAX_BACKUP_ITEM_BYTES + 1) });
		await device.backUpItems();
	});

	it("names the reason", () => {
		expect(device.engine.store.getState().itemFailures[worksheet.id].reason).toBe("itemTooLarge");
	});

	it("uploads the items that are queued behind it", async () => {
		device.editDocument(essay.id, "Changed.");
		await device.engine.retryAll();
		expect(device.listPendingTitles()).toEqual([worksheet.title]);
	});
});

it("names the reason when the account is full", async () => {
	await fixture.server.queryDatabase("update accounts set used_bytes = $1 where email = $2", [
		MAX_BACKUP_ACCOUNT_BYTES,
		fixture.email,
	]);
	await device.backUpItems();
	expect(device.engine.store.getState().itemFailures[essay.id].reason).toBe("quotaExceeded");
});
