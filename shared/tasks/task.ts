/** Lets the caller of long-running work observe and cancel it. */
export interface Task {
	signal?: AbortSignal;
	/** `fraction` runs from 0 to 1. */
	onProgress?(fraction: number): void;
}

/** Reports `fraction`, yields to the event loop so that touches are handled, and rejects if `task` was aborted. */
export async function yieldProgress(task: Task, fraction: number): Promise<void> {
	task.onProgress?.(fraction);
	await new Promise((resolve) => setTimeout(resolve, 0));
	if (task.signal?.aborted) throw new Error("task.signal was aborted");
}

/** Returns a task whose progress covers the range from `start` to `end` of its parent's. */
export function createSubtask(parent: Task, start: number, end: number): Task {
	return {
		signal: parent.signal,
		onProgress: (fraction) => parent.onProgress?.(start + fraction * (end - start)),
	};
}
