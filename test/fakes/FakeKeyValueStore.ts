export class FakeKeyValueStore {
	values = new Map();

	getString(key) {
		return this.values.get(key);
	}

	set(key, value) {
		this.values.set(key, value);
	}

	remove(key) {
		this.values.delete(key);
	}
}
