import { createLearner, deleteLearner } from "@/features/adult/services/learners";
import { createUniqueEmail } from "@/server/test/requests";
import { deleteItem } from "@/shared/items/deleteItem";
import { setUpBackupTests } from "@/test/BackupDevice";
import { PROFILE_ID } from "@/test/createFakeStorage";
import { seedDocument } from "@/test/seedRecords";

const fixture = setUpBackupTests();
let device;
let essay;
let token;

beforeEach(async () => {
	device = await fixture.createDevice();
	essay = seedDocument(device);
	await device.backUpItems();
	token = device.getToken();
});

async function getTokenStatus() {
	return (await fixture.server.sendRequest("GET", "/backup", { token })).status;
}

it("never uploads another learner's work", async () => {
	seedDocument(device, { profileId: createLearner(device, "Learner B") });
	await device.engine.runPass();
	expect(await device.listServerKinds()).toEqual(["document", "profile"]);
});

describe("signing out", () => {
	it("revokes the token", async () => {
		await device.engine.signOut();
		await device.engine.runPass();
		expect(await getTokenStatus()).toBe(401);
	});

	it("revokes the token later when the server is unavailable", async () => {
		await fixture.server.database.setAvailable(false);
		await device.engine.signOut();
		await device.engine.runPass();
		await fixture.server.database.setAvailable(true);
		await device.engine.runPass();
		expect(await getTokenStatus()).toBe(401);
	});

	it("keeps the backup of work that is then deleted from the device", async () => {
		await device.engine.signOut();
		await deleteItem(device, PROFILE_ID, { type: "document", id: essay.id });
		await device.signIn(fixture.email);
		await device.backUpItems();
		expect(await device.listServerKinds()).toContain("document");
	});
});

describe("an expired token", () => {
	beforeEach(async () => {
		await fixture.server.sendRequest("DELETE", "/auth/session", { token });
		device.editDocument(essay.id, "Changed.");
		await device.engine.runPass();
	});

	it("asks for a sign-in", () => {
		expect(device.notices).toEqual(["sessionExpired"]);
	});

	it("keeps the queue for the same account", async () => {
		await device.signIn(fixture.email);
		expect(await device.readServerText(`document/${essay.id}`)).toContain("Changed.");
	});

	it("does not send the queue to another account", async () => {
		await device.signIn(createUniqueEmail());
		expect(await device.listServerKinds()).toEqual([]);
	});
});

it("uploads unchanged items to another account once backup is switched on", async () => {
	await device.signIn(createUniqueEmail());
	await device.backUpItems();
	expect(await device.listServerKinds()).toEqual(["document", "profile"]);
});

it("makes no copies on returning from another account", async () => {
	await device.signIn(createUniqueEmail());
	await device.signIn(fixture.email);
	await device.restoreItems();
	expect(device.getDocumentTexts()).toEqual({ Essay: "Rock melts." });
});

it("uploads everything again to an account that was deleted elsewhere", async () => {
	await fixture.server.sendRequest("DELETE", "/account", { token });
	await device.signIn(fixture.email);
	expect(await device.listServerKinds()).toEqual(["document", "profile"]);
});

describe("deleting the account", () => {
	beforeEach(() => device.engine.deleteAccount());

	it("deletes the backup", async () => {
		await device.signIn(fixture.email);
		expect(await device.listServerKinds()).toEqual([]);
	});

	it("leaves local work alone", () => {
		expect(device.getDocumentTexts()).toEqual({ Essay: "Rock melts." });
	});
});

describe("deleting the learner", () => {
	beforeEach(async () => {
		await deleteLearner(device, PROFILE_ID);
		await device.engine.runPass();
	});

	it("deletes nothing on the server", async () => {
		expect(await fixture.server.getJson("/backup", token)).toHaveLength(2);
	});

	it("removes the token", () => {
		expect(device.getToken()).toBeUndefined();
	});

	it("removes the queue", () => {
		expect(device.listPendingTitles()).toEqual([]);
	});
});
