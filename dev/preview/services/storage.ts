import { createStore, type UseStore } from "idb-keyval";

/** One IndexedDB object store holds the SQLite image and every file, by path. */
export const previewStore: UseStore = createStore("penlight", "files");
