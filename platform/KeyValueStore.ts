/** Synchronous persistent storage for small values. */
export interface KeyValueStore {
	getString(key: string): string | undefined;
	set(key: string, value: string): void;
	remove(key: string): void;
}
