import { sql } from "drizzle-orm";
import { listItems } from "@/db/repositories/items";
import { createLearner } from "@/features/adult/services/learners";
import { createUniqueEmail } from "@/server/test/requests";
import { setUpBackupTests } from "@/test/BackupDevice";
import { PROFILE_ID } from "@/test/createFakeStorage";
import { seedEveryKind } from "@/test/seedEveryKind";
import { seedDocument, seedWorksheet } from "@/test/seedRecords";

const fixture = setUpBackupTests();
let oldDevice;

beforeEach(async () => {
	oldDevice = await fixture.createDevice();
});

describe("with a backup of every kind", () => {
	beforeEach(async () => {
		await seedEveryKind(oldDevice);
		oldDevice.settingsStore.setState({ font: "openDyslexic", rate: 0.8 });
		await oldDevice.backUpItems();
	});

	describe("a fresh install", () => {
		let newDevice;

		beforeEach(async () => {
			newDevice = await fixture.createDevice();
		});

		it("is offered a restore", () => {
			expect(newDevice.getAccount().restoreState).toBe("offered");
		});

		it("restores identical rows and files", async () => {
			await newDevice.restoreItems();
			expect(await newDevice.readContent()).toEqual(await oldDevice.readContent());
		});

		it("restores the settings", async () => {
			await newDevice.restoreItems();
			expect(newDevice.settingsStore.getState()).toEqual(oldDevice.settingsStore.getState());
		});

		it("has nothing to upload after a restore", async () => {
			await newDevice.restoreItems();
			expect(newDevice.listPendingTitles()).toEqual([]);
		});

		it("does not replace the backup's settings with its defaults", async () => {
			await newDevice.backUpItems();
			expect(await newDevice.readServerText("profile/settings")).toContain("openDyslexic");
		});

		describe("after an interrupted restore", () => {
			let downloads;

			beforeEach(async () => {
				await fixture.interruptServer("GET /backup/picture", () => newDevice.restoreItems());
				await newDevice.closeApp();
				downloads = fixture.recordRequests("GET /backup/worksheetFile");
				newDevice.launchApp();
				await newDevice.engine.runPass();
			});

			it("completes it on launch", async () => {
				expect(await newDevice.readContent()).toEqual(await oldDevice.readContent());
			});

			it("does not download finished items again", () => {
				expect(downloads).toEqual([]);
			});
		});
	});

	describe("a second profile on the same device", () => {
		let secondProfile;
		let firstProfileItems;

		beforeEach(async () => {
			firstProfileItems = listItems(oldDevice.database, PROFILE_ID);
			const profileId = createLearner(oldDevice, "Learner A");
			secondProfile = await fixture.createDevice({ storage: oldDevice.storage, profileId });
			await secondProfile.restoreItems();
		});

		it("gets every item", () => {
			const items = listItems(secondProfile.database, secondProfile.profileId);
			expect(items.map((item) => item.title).sort()).toEqual(
				firstProfileItems.map((item) => item.title).sort(),
			);
		});

		it("leaves the first profile's items in place", () => {
			expect(listItems(oldDevice.database, PROFILE_ID)).toEqual(firstProfileItems);
		});

		it("writes to none of the first profile's rows", () => {
			expect(oldDevice.listPendingTitles()).toEqual([]);
		});

		it("exports the same bytes as the first profile", async () => {
			secondProfile.database.run(sql`UPDATE backupQueue SET revision = revision + 1`);
			const uploads = fixture.recordRequests("PUT");
			await secondProfile.backUpItems();
			expect(uploads).toEqual([]);
		});
	});
});

it("keeps two accounts with the same item ID apart", async () => {
	const otherEmail = createUniqueEmail();
	const otherDevice = await fixture.createDevice({ email: otherEmail });
	seedDocument(oldDevice, { id: "same-id", text: "First account." });
	seedDocument(otherDevice, { id: "same-id", text: "Second account." });
	await oldDevice.backUpItems();
	await otherDevice.backUpItems();

	const newDevices = [await fixture.createDevice(), await fixture.createDevice({ email: otherEmail })];
	for (const device of newDevices) await device.restoreItems();
	expect(newDevices.map((device) => device.getDocumentTexts())).toEqual([
		{ Essay: "First account." },
		{ Essay: "Second account." },
	]);
});

describe("a manifest that cannot be trusted", () => {
	beforeEach(() => jest.spyOn(console, "warn").mockImplementation());
	afterEach(() => jest.restoreAllMocks());

	it.each([
		["is not JSON", (text) => text.slice(1)],
		["has a newer format", (text) => text.replace('"formatVersion":1', '"formatVersion":2')],
		["names a path", (text) => text.replaceAll("original.pdf", "../../penlight.db")],
	])("is skipped when it %s", async (_description, changeText) => {
		seedDocument(oldDevice);
		const { id } = await seedWorksheet(oldDevice);
		await oldDevice.backUpItems();
		const token = oldDevice.getToken();
		const text = changeText(await oldDevice.readServerText(`worksheet/${id}`));
		await fixture.server.sendRequest("DELETE", `/backup/worksheet/${id}`, { token });
		await fixture.server.putBackupItem(token, `/backup/worksheet/${id}`, text);

		const newDevice = await fixture.createDevice();
		await newDevice.restoreItems();
		expect(listItems(newDevice.database, PROFILE_ID)).toMatchObject([{ title: "Essay" }]);
		expect(newDevice.notices).toEqual(["restoreIncomplete"]);
	});
});
