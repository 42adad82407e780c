import { drizzle } from "drizzle-orm/sql-js";
import { get } from "idb-keyval";
import initSqlJs from "sql.js";
import sqliteWasmAsset from "sql.js/dist/sql-wasm-browser.wasm";
import type { AppDatabase } from "@/db/database";
import { assetReader } from "./assetReader";
import { previewStore } from "./storage";

const DATABASE_PATH = "penlight.db";

declare global {
	interface Window {
		/** End-to-end tests query it. */
		previewDatabase: AppDatabase;
	}
}

/** Runs SQLite in memory, and stores its image in IndexedDB after each task that writes. */
export async function openDatabase(): Promise<AppDatabase> {
	const wasmBytes = await assetReader.readBytes(sqliteWasmAsset);
	const { Database } = await initSqlJs({ wasmBinary: wasmBytes.buffer });
	const connection = new Database(await get<Uint8Array>(DATABASE_PATH, previewStore));
	let isSaveScheduled = false;

	function saveImage(): void {
		isSaveScheduled = false;
		const image = connection.export();
		// export() reopens the connection, which resets its pragmas.
		connection.run("PRAGMA foreign_keys = ON");
		void previewStore("readwrite", (store) => {
			store.put(image, DATABASE_PATH);
			// An explicit commit completes even when the page is unloading.
			store.transaction.commit();
		});
	}

	function scheduleSave(query: string): void {
		if (isSaveScheduled || /^\s*select/i.test(query)) return;
		isSaveScheduled = true;
		queueMicrotask(saveImage);
	}

	window.previewDatabase = drizzle(connection, { logger: { logQuery: scheduleSave } });
	return window.previewDatabase;
}
