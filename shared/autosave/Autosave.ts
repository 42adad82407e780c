import debounce from "lodash.debounce";
import { createStore } from "zustand/vanilla";

export const AUTOSAVE_DELAY_MS = 2000;
export const AUTOSAVE_MAX_WAIT_MS = 5000;

/** "failed" lasts until a save succeeds. */
export type SaveStatus = "saved" | "pending" | "failed";

/** Debounces writes of the latest value. `saveValue` is synchronous, so saves never overlap. It throws on failure. */
export class Autosave<Value> {
	readonly statusStore = createStore<SaveStatus>(() => "saved");
	private unsaved: { value: Value } | null = null;
	private readonly scheduleFlush = debounce(() => this.flush(), AUTOSAVE_DELAY_MS, {
		maxWait: AUTOSAVE_MAX_WAIT_MS,
	});

	constructor(private readonly saveValue: (value: Value) => void) {}

	schedule(value: Value): void {
		this.unsaved = { value };
		if (this.statusStore.getState() === "saved") this.statusStore.setState("pending");
		this.scheduleFlush();
	}

	/** Saves now. Returns false on failure, in which case the value is kept and a retry is scheduled. */
	flush(): boolean {
		this.scheduleFlush.cancel();
		const { unsaved } = this;
		if (!unsaved) return true;
		try {
			this.saveValue(unsaved.value);
		} catch (error) {
			console.warn("Autosave failed and will retry", error);
			this.statusStore.setState("failed");
			this.scheduleFlush();
			return false;
		}
		// A listener of the write may have scheduled a newer value.
		if (this.unsaved === unsaved) this.discard();
		return true;
	}

	/** Drops the unsaved value and its retries. */
	discard(): void {
		this.scheduleFlush.cancel();
		this.unsaved = null;
		this.statusStore.setState("saved");
	}
}
