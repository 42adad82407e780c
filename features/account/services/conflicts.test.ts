import { deleteItem } from "@/shared/items/deleteItem";
import { setUpBackupTests } from "@/test/BackupDevice";
import { PROFILE_ID } from "@/test/createFakeStorage";
import { seedDocument } from "@/test/seedRecords";

const BOTH_VERSIONS = { Essay: "From the tablet.", "Essay (other device)": "From the phone." };

const fixture = setUpBackupTests();
let phone;
let tablet;
let essay;

beforeEach(async () => {
	phone = await fixture.createDevice();
	essay = seedDocument(phone, { text: "First draft." });
	await phone.backUpItems();
	tablet = await fixture.createDevice();
	await tablet.restoreItems();
	phone.editDocument(essay.id, "From the phone.");
	await phone.engine.runPass();
});

describe("an upload of a document that another device has changed", () => {
	beforeEach(async () => {
		tablet.editDocument(essay.id, "From the tablet.");
		await tablet.backUpItems();
	});

	it("keeps the local version in place and adds the other as a copy", () => {
		expect(tablet.getDocumentTexts()).toEqual(BOTH_VERSIONS);
	});

	it("leaves both versions on the server", async () => {
		const newDevice = await fixture.createDevice();
		await newDevice.restoreItems();
		expect(newDevice.getDocumentTexts()).toEqual(BOTH_VERSIONS);
	});

	it("tells the learner", () => {
		expect(tablet.notices).toContain("conflict");
	});
});

describe("a restore of a document that another device has changed", () => {
	it("replaces an unchanged local version", async () => {
		await tablet.restoreItems();
		expect(tablet.getDocumentTexts()).toEqual({ Essay: "From the phone." });
	});

	it("keeps both when the local version has changed too", async () => {
		tablet.editDocument(essay.id, "From the tablet.");
		await tablet.restoreItems();
		expect(tablet.getDocumentTexts()).toEqual(BOTH_VERSIONS);
	});

	it("keeps both when the server's version is the older one", async () => {
		phone.editDocument(essay.id, "Older.", essay.updatedAt - 1);
		await phone.engine.runPass();
		await tablet.restoreItems();
		expect(tablet.getDocumentTexts()).toEqual({ Essay: "First draft.", "Essay (other device)": "Older." });
	});

	it("replaces nothing while an item is open", async () => {
		tablet.isItemOpen = true;
		await tablet.restoreItems();
		expect(tablet.getDocumentTexts()).toEqual({ Essay: "First draft." });
	});

	it("continues once the item is closed", async () => {
		tablet.isItemOpen = true;
		await tablet.restoreItems();
		tablet.isItemOpen = false;
		await tablet.engine.runPass();
		expect(tablet.getDocumentTexts()).toEqual({ Essay: "From the phone." });
	});
});

it("does not delete a version that another device has changed", async () => {
	await deleteItem(tablet, PROFILE_ID, { type: "document", id: essay.id });
	await tablet.backUpItems();
	expect(await phone.readServerText(`document/${essay.id}`)).toContain("From the phone.");
});

it("makes no copy of its own upload whose acknowledgement was lost", async () => {
	fixture.interceptRequest("PUT /backup/document", (response) => {
		response.end = () => response.destroy();
	});
	phone.editDocument(essay.id, "Stored without acknowledgement.");
	await phone.engine.runPass();
	phone.editDocument(essay.id, "Edited again.");
	await phone.engine.runPass();
	expect(phone.notices).toEqual(["uploadFailed"]);
	expect(await phone.readServerText(`document/${essay.id}`)).toContain("Edited again.");
});

it("merges settings that two devices have changed", async () => {
	phone.settingsStore.setState({ rate: 0.7 });
	await phone.engine.runPass();
	tablet.settingsStore.setState({ fontSize: 30 });
	await tablet.backUpItems();
	const { settings } = JSON.parse(await tablet.readServerText("profile/settings"));
	expect(settings).toMatchObject({ rate: 0.7, fontSize: 30 });
});
