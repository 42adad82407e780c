import { createStore } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";
import type { RichTextNode } from "@/db/schema/richText";
import type { EditorHostHandle } from "@/platform/EditorHost";
import { applyBlockEdit, type BlockEdit } from "@/shared/editor/blockEdit";
import { MessageBridge } from "@/shared/editor/MessageBridge";
import type {
	AppBridge,
	EditorSnapshot,
	LoadOptions,
	PageSetting,
	Rectangle,
} from "@/shared/editor/messages";
import { getPlainText } from "@/shared/text/richText";
import type { CaretContext, InsertionSource, TextTarget } from "@/shared/text/TextTarget";

export const FLUSH_TIMEOUT_MS = 3000;

export type EditorContent = Omit<LoadOptions, "caretPosition">;

export interface EditorState extends Omit<EditorSnapshot, "caretPosition"> {
	status: "loading" | "loaded" | "failed";
	caretPosition: number | null;
	/** The latest body that the page has sent. */
	body: RichTextNode;
	text: string;
}

function createInitialState(body: RichTextNode): EditorState {
	return {
		status: "loading",
		body,
		text: getPlainText(body),
		caretContext: { textBefore: "", textAfter: "", hasSelection: false },
		caretPosition: null,
		activeFormats: [],
		headingLevel: 0,
		alignment: "left",
		canUndo: false,
		canRedo: false,
		wordCount: 0,
		hasUnsentChanges: false,
		hasUnloggedWord: false,
	};
}

/** The app's side of the editor WebView. It holds everything needed to restore a restarted page. */
export class EditorController implements TextTarget {
	readonly hostRef: { current: EditorHostHandle | null } = { current: null };
	/** Commands sent before the page is ready are dropped. */
	readonly bridge: AppBridge = new MessageBridge((data) => {
		if (this.isPageReady) this.hostRef.current?.postMessage(data);
	});
	readonly store;
	private readonly pageSettings = new Map<PageSetting["type"], PageSetting>();
	private readonly obstructions = new Map<string, Rectangle>();
	private readonly flushListeners = new Set<() => void>();
	private unsentEdit: BlockEdit | null = null;
	private isPageReady = false;
	private lastFlushRequestId = 0;

	/** `autoFocus` applies to every load until `blur`, because TenTap remounts its WebView once on iOS. */
	constructor(
		private content: EditorContent,
		public autoFocus = false,
	) {
		this.store = createStore(() => createInitialState(content.body));
		this.bridge.subscribeAll({
			ready: () => this.restorePage(),
			loaded: () => {
				this.store.setState({ status: "loaded" });
				if (this.autoFocus) this.focus();
			},
			loadFailed: () => this.store.setState({ status: "failed" }),
			snapshot: ({ snapshot }) => this.applySnapshot(snapshot),
			content: ({ contentId, body }) => {
				if (contentId !== this.content.contentId) return;
				this.unsentEdit = null;
				this.store.setState({ body, text: getPlainText(body) });
			},
			unsentEdit: ({ contentId, edit }) => {
				if (contentId === this.content.contentId) this.unsentEdit = edit;
			},
		});
	}

	getCaretContext = (): CaretContext => this.store.getState().caretContext;

	getText = (): string => this.store.getState().text;

	subscribe = (listener: () => void): (() => void) =>
		this.store.subscribe((state, previousState) => {
			if (state.caretContext !== previousState.caretContext || state.body !== previousState.body) listener();
		});

	insertText = (text: string, source: InsertionSource): void =>
		this.bridge.send({ type: "insertText", text, source });

	deleteBackward = (): void => this.bridge.send({ type: "deleteBackward" });

	receiveMessage = (data: string): void => this.bridge.receive(data);

	/** Opens the keyboard. */
	focus = (): void => {
		this.hostRef.current?.requestFocus();
		this.bridge.send({ type: "focus" });
	};

	/** Closes the keyboard. The page then draws the caret itself. */
	blur = (): void => {
		this.autoFocus = false;
		this.bridge.send({ type: "blur" });
	};

	/** Keeps the caret's line clear of `rectangle` until it is set to null. */
	setObstruction = (name: string, rectangle: Rectangle | null): void => {
		if (rectangle) this.obstructions.set(name, rectangle);
		else this.obstructions.delete(name);
		this.applyPageSetting({ type: "setObstructions", rectangles: [...this.obstructions.values()] });
	};

	/** A listener's synchronous edits are part of the flush. Returns the unsubscribe function. */
	subscribeBeforeFlush(listener: () => void): () => void {
		this.flushListeners.add(listener);
		return () => void this.flushListeners.delete(listener);
	}

	applyPageSetting(setting: PageSetting): void {
		this.pageSettings.set(setting.type, setting);
		this.bridge.send(setting);
	}

	/** Replaces the text and its undo history. Does nothing when `content` has the current contentId. */
	openContent(content: EditorContent): void {
		if (content.contentId === this.content.contentId) return;
		void this.flush();
		this.content = content;
		this.unsentEdit = null;
		this.store.setState({ body: content.body, text: getPlainText(content.body), caretPosition: null });
		this.loadContent();
	}

	/**
	 * Has the page log the word at the caret and send its unsent edits, then returns the latest body.
	 * If the page does not answer in time, that is the last body it sent.
	 */
	async flush(): Promise<RichTextNode> {
		for (const listener of this.flushListeners) listener();
		if (this.store.getState().status === "loaded" && this.hostRef.current) await this.requestFlush();
		return this.store.getState().body;
	}

	/** Emits the "content" event that a terminated or unmounted page could not send. Returns whether there was one. */
	recoverUnsentEdit(): boolean {
		if (!this.unsentEdit) return false;
		const body = applyBlockEdit(this.store.getState().body, this.unsentEdit);
		this.bridge.dispatchMessage({ type: "content", contentId: this.content.contentId, body });
		return true;
	}

	private requestFlush(): Promise<void> {
		const requestId = ++this.lastFlushRequestId;
		return new Promise((resolve) => {
			const timeoutTimer = setTimeout(settleRequest, FLUSH_TIMEOUT_MS);
			const unsubscribe = this.bridge.subscribe("flushed", (event) => {
				if (event.requestId === requestId) settleRequest();
			});
			function settleRequest(): void {
				clearTimeout(timeoutTimer);
				unsubscribe();
				resolve();
			}
			this.bridge.send({ type: "flush", requestId });
		});
	}

	private restorePage(): void {
		this.recoverUnsentEdit();
		this.isPageReady = true;
		for (const setting of this.pageSettings.values()) this.bridge.send(setting);
		this.loadContent();
	}

	private loadContent(): void {
		const { body, caretPosition } = this.store.getState();
		this.bridge.send({ type: "load", ...this.content, body, caretPosition });
	}

	/** Keeps the identity of unchanged values, so that their subscribers do not render. */
	private applySnapshot(snapshot: EditorSnapshot): void {
		const { caretContext, activeFormats } = this.store.getState();
		this.store.setState({
			...snapshot,
			caretContext: shallow(caretContext, snapshot.caretContext) ? caretContext : snapshot.caretContext,
			activeFormats: shallow(activeFormats, snapshot.activeFormats) ? activeFormats : snapshot.activeFormats,
		});
	}
}
