import type { KeyValueStore } from "@/platform/KeyValueStore";

export class FakeKeyValueStore implements KeyValueStore {
	values = new Map<string, string>();

	getString(key: string) {
		return this.values.get(key);
	}

	set(key: string, value: string) {
		this.values.set(key, value);
	}

	remove(key: string) {
		this.values.delete(key);
	}
}
