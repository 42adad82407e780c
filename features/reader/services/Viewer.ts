import { createStore } from "zustand/vanilla";
import type { ReadingPosition } from "@/db/schema/worksheets";
import type { PdfPageApi, ViewerApi, ViewerLocation, ViewerState } from "@/shared/pdf/messages";
import { uploadBytes } from "@/shared/pdf/transfer";
import type { ViewerFile } from "./loadViewerFile";

interface ViewerStatus extends ViewerLocation {
	status: "loading" | "ready" | "failed";
	pageCount: number;
}

/** The app's side of the PDF WebView. It holds everything needed to restore a restarted page. */
export class Viewer {
	/** Each change is forwarded to the page. */
	readonly stateStore;
	readonly statusStore;
	private page: PdfPageApi | null = null;

	constructor(
		initialState: ViewerState,
		position: ReadingPosition,
		private readonly loadFile: () => Promise<ViewerFile>,
	) {
		this.stateStore = createStore(() => initialState);
		this.statusStore = createStore<ViewerStatus>(() => ({
			status: "loading",
			pageCount: 0,
			position,
			paragraphCount: 0,
			hasText: true,
		}));
		this.stateStore.subscribe((state, previousState) => {
			const changes = Object.entries(state).filter(
				([key, value]) => value !== previousState[key as keyof ViewerState],
			);
			// A page that misses an update has closed, and its replacement receives the whole state.
			this.page?.updateState(Object.fromEntries(changes)).catch(() => undefined);
		});
	}

	connectPage = async (page: PdfPageApi): Promise<void> => {
		this.page = page;
		this.statusStore.setState({ status: "loading" });
		try {
			const [{ format, bytes }] = await Promise.all([
				this.loadFile(),
				page.updateState(this.stateStore.getState()),
			]);
			await uploadBytes(page, bytes);
			const pageCount = await page.openFile(format, this.statusStore.getState().position);
			this.statusStore.setState({ status: "ready", pageCount });
		} catch (error) {
			if (page === this.page) this.reportFailure(error);
		}
	};

	disconnectPage(): void {
		this.page = null;
	}

	reportFailure = (error: unknown): void => {
		console.warn("The PDF page failed to show the file", error);
		this.disconnectPage();
		this.statusStore.setState({ status: "failed" });
	};

	/** The view unmounts a failed WebView, so this mounts a new one. */
	retryLoad = (): void => this.statusStore.setState({ status: "loading" });

	isReady(): boolean {
		return this.page !== null && this.statusStore.getState().status === "ready";
	}

	/** Resolves to null when no file is showing, or when the page closes before it answers. */
	async callPage<Result>(callFunction: (page: ViewerApi) => Promise<Result>): Promise<Result | null> {
		const { page } = this;
		if (!page || !this.isReady()) return null;
		try {
			return await callFunction(page);
		} catch (error) {
			if (page === this.page) console.warn("A call to the PDF page failed", error);
			return null;
		}
	}
}
