import { createStore } from "zustand/vanilla";
import type { FillRequest, PdfInspection, PdfPageApi } from "./messages";
import { downloadBytes, uploadBytes } from "./transfer";

export interface PdfTaskOptions {
	/** Aborting rejects the task and destroys its page. */
	signal?: AbortSignal;
	onProgress?(fraction: number): void;
}

export interface FilledPdf {
	bytes: Uint8Array<ArrayBuffer>;
	/** Characters of the answers that the PDF shows as empty boxes. */
	missingCharacters: string[];
}

interface PdfTask {
	id: number;
	onConnect(page: PdfPageApi): void;
	onError(error: Error): void;
}

/** Runs PDF work that has no view. Each task gets its own hidden page, which `PdfProcessorProvider` mounts. */
export class PdfProcessor {
	readonly store = createStore<{ tasks: PdfTask[] }>(() => ({ tasks: [] }));
	private nextTaskId = 0;

	inspectPdf(bytes: Uint8Array, options: PdfTaskOptions = {}): Promise<PdfInspection> {
		return this.runTask(bytes, options, (page) => page.inspectPdf());
	}

	/** Writes answers into a copy of `bytes`. */
	fillPdf(bytes: Uint8Array, request: FillRequest, options: PdfTaskOptions = {}): Promise<FilledPdf> {
		return this.runTask(bytes, options, async (page) => {
			const { byteCount, missingCharacters } = await page.fillPdf(request);
			return { bytes: await downloadBytes(page, byteCount), missingCharacters };
		});
	}

	private runTask<Result>(
		bytes: Uint8Array,
		{ signal, onProgress }: PdfTaskOptions,
		processFile: (page: PdfPageApi) => Promise<Result>,
	): Promise<Result> {
		const id = this.nextTaskId++;
		return new Promise<Result>((resolve, reject) => {
			const abortTask = (): void => reject(new Error(`PDF task ${id} was aborted`));
			if (signal?.aborted) return abortTask();
			signal?.addEventListener("abort", abortTask);
			const task: PdfTask = {
				id,
				onConnect: (page) =>
					uploadBytes(page, bytes, onProgress)
						.then(() => processFile(page))
						.then(resolve, reject),
				onError: reject,
			};
			this.store.setState(({ tasks }) => ({ tasks: [...tasks, task] }));
		}).finally(() => this.store.setState(({ tasks }) => ({ tasks: tasks.filter((task) => task.id !== id) })));
	}
}
