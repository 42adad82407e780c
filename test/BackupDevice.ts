import { sql } from "drizzle-orm";
import { findBackupAccount } from "@/db/repositories/backupAccounts";
import { listPendingRows } from "@/db/repositories/backupQueue";
import { findDocument, updateDocument } from "@/db/repositories/documents";
import { listItems } from "@/db/repositories/items";
import { BackupEngine } from "@/features/account/services/BackupEngine";
import { createUniqueEmail } from "@/server/test/requests";
import { startTestServer } from "@/server/test/TestServer";
import { getSessionTokenKey } from "@/shared/profiles/getSessionTokenKey";
import { createSettingsStore } from "@/shared/settings/settingsStore";
import { createBodyColumns, createPlainBody } from "@/shared/text/richText";
import { createFakeStorage, PROFILE_ID } from "./createFakeStorage";
import { FakeKeyboardObserver, FakeNetworkObserver } from "./fakes/deviceObservers";
import { nodeCryptography } from "./fakes/nodeCryptography";
import { readContentTables } from "./seedEveryKind";

/** One profile's backup engine on fake storage. It has the members of `storage`, so the seed functions accept it. */
class BackupDevice {
	notices = [];
	network = new FakeNetworkObserver();
	isTyping = false;
	isItemOpen = false;

	constructor(server, storage, profileId) {
		Object.assign(this, storage, { server, storage, profileId });
		this.settingsStore = createSettingsStore({ ...storage, regionCode: "GB" }, profileId);
		this.launchApp();
	}

	launchApp() {
		this.engine = new BackupEngine({
			...this.storage,
			apiUrl: this.server.url,
			cryptography: nodeCryptography,
			keyboard: new FakeKeyboardObserver(),
			network: this.network,
			profileId: this.profileId,
			settingsStore: this.settingsStore,
			isTyping: () => this.isTyping,
			isItemOpen: () => this.isItemOpen,
			showNotice: (notice) => this.notices.push(notice),
		});
		this.subscriptions = [this.engine.trackSettings(), this.engine.start()];
	}

	async closeApp() {
		for (const unsubscribe of this.subscriptions) unsubscribe();
		await this.engine.runPass();
	}

	async signIn(email) {
		await this.engine.signIn(email, await this.server.requestCode(email));
		await this.engine.runPass();
	}

	async backUpItems() {
		await this.engine.setEnabled(true);
		await this.engine.runPass();
	}

	async restoreItems() {
		await this.engine.startRestore();
		await this.engine.runPass();
	}

	editDocument(documentId, text, updatedAt = Date.now()) {
		updateDocument(this.database, documentId, { ...createBodyColumns(createPlainBody(text)), updatedAt });
	}

	/** Maps the title of each document to its text. */
	getDocumentTexts() {
		const items = listItems(this.database, this.profileId).filter((item) => item.type === "document");
		return Object.fromEntries(
			items.map(({ id, title }) => [title, findDocument(this.database, this.profileId, id).plainText]),
		);
	}

	getAccount() {
		return findBackupAccount(this.database, this.profileId);
	}

	getToken() {
		return this.secureStore.secrets.get(getSessionTokenKey(this.profileId));
	}

	listPendingTitles() {
		return listPendingRows(this.database, this.profileId).map((row) => row.title);
	}

	async readContent() {
		const tables = await readContentTables((statement) => this.database.all(sql.raw(statement)));
		return { tables, files: this.fileStore.files };
	}

	async listServerKinds() {
		return (await this.server.getJson("/backup", this.getToken())).map((entry) => entry.kind);
	}

	async readServerText(path) {
		return (await this.server.sendRequest("GET", `/backup/${path}`, { token: this.getToken() })).text();
	}
}

/** Registers Jest hooks that run the real server, and give each test its own `email`. */
export function setUpBackupTests() {
	const devices = [];
	const listeners = [];
	const fixture = {
		/** Returns a device that has signed in, with backup off. */
		async createDevice({ email = fixture.email, storage, profileId = PROFILE_ID } = {}) {
			const device = new BackupDevice(fixture.server, storage ?? (await createFakeStorage()), profileId);
			devices.push(device);
			await device.signIn(email);
			return device;
		},
		/** Calls `listener` with "METHOD /path" as each request reaches the server, before it is handled. */
		observeRequests(listener) {
			const httpServer = fixture.server.app.server;
			const handleRequest = (request, response) => listener(`${request.method} ${request.url}`, response);
			httpServer.prependListener("request", handleRequest);
			listeners.push({ httpServer, handleRequest });
		},
		/** Calls `listener` for the first request that starts with `prefix`. */
		interceptRequest(prefix, listener) {
			let isIntercepted = false;
			fixture.observeRequests((request, response) => {
				if (isIntercepted || !request.startsWith(prefix)) return;
				isIntercepted = true;
				listener(response);
			});
		},
		/** Returns an array that receives each later request that starts with `prefix`. */
		recordRequests(prefix = "") {
			const requests = [];
			fixture.observeRequests((request) => request.startsWith(prefix) && requests.push(request));
			return requests;
		},
		/** Stops the server as a request with `prefix` arrives during `runAction`, and starts it again afterwards. */
		async interruptServer(prefix, runAction) {
			let stopping;
			fixture.interceptRequest(prefix, () => {
				stopping = fixture.server.stopListening();
			});
			await runAction();
			if (!stopping) throw new Error(`No request started with ${prefix}`);
			await stopping;
			await fixture.server.startListening();
		},
	};
	beforeAll(async () => {
		fixture.server = await startTestServer();
	});
	beforeEach(() => {
		fixture.email = createUniqueEmail();
	});
	afterEach(async () => {
		for (const { httpServer, handleRequest } of listeners.splice(0)) httpServer.off("request", handleRequest);
		for (const device of devices.splice(0)) await device.closeApp();
	});
	afterAll(() => fixture.server.close());
	return fixture;
}
