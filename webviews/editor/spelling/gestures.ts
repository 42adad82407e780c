import type { EditorView } from "@tiptap/pm/view";

export interface WordPress {
	position: number;
	/** Where the caret was before the press. */
	caretPosition: number;
}

// Just under the system's own long press, which starts a text selection.
const LONG_PRESS_MS = 450;
const MAX_MOVE_DISTANCE = 10;

/** A press on blank space also resolves to the nearest position, but is left to the system's Paste menu. */
function isNearText(view: EditorView, position: number, { clientX, clientY }: PointerEvent): boolean {
	const { left, top, bottom } = view.coordsAtPos(position);
	return Math.hypot(clientX - left, clientY - (top + bottom) / 2) <= bottom - top;
}

/** Reports a tap on an underline, and a long press anywhere. `onPress` returns true to replace the default action. */
export function observeWordPresses(view: EditorView, onPress: (press: WordPress) => boolean): () => void {
	const listeners = new AbortController();
	let press: { start: PointerEvent; caretPosition: number; isHandled: boolean } | null = null;
	let longPressTimer: ReturnType<typeof setTimeout> | undefined;

	function cancelLongPress(): void {
		clearTimeout(longPressTimer);
	}

	function reportPress(): void {
		cancelLongPress();
		if (!press || press.isHandled) return;
		const position = view.posAtCoords({ left: press.start.clientX, top: press.start.clientY })?.pos;
		press.isHandled =
			position !== undefined &&
			isNearText(view, position, press.start) &&
			onPress({ position, caretPosition: press.caretPosition });
	}

	function preventDefaultIfHandled(event: Event): void {
		if (press?.isHandled && event.cancelable) event.preventDefault();
	}

	function addListener<Type extends keyof HTMLElementEventMap>(
		type: Type,
		listener: (event: HTMLElementEventMap[Type]) => void,
	): void {
		view.dom.addEventListener(type, listener, { capture: true, signal: listeners.signal });
	}

	addListener("pointerdown", (start) => {
		cancelLongPress();
		press = { start, caretPosition: view.state.selection.head, isHandled: false };
		longPressTimer = setTimeout(reportPress, LONG_PRESS_MS);
	});
	addListener("pointermove", ({ clientX, clientY }) => {
		if (press && Math.hypot(clientX - press.start.clientX, clientY - press.start.clientY) > MAX_MOVE_DISTANCE)
			cancelLongPress();
	});
	addListener("pointerup", cancelLongPress);
	addListener("pointercancel", cancelLongPress);
	// A tap ends in a mousedown, whose default action would raise the keyboard.
	addListener("mousedown", (event) => {
		if (event.target instanceof Element && event.target.closest("[aria-invalid]")) reportPress();
		preventDefaultIfHandled(event);
	});
	// Android reports its long press as a context menu, which can come before the timer.
	addListener("contextmenu", (event) => {
		if (press?.start.pointerType === "touch") reportPress();
		preventDefaultIfHandled(event);
	});
	addListener("touchend", preventDefaultIfHandled);

	return () => {
		cancelLongPress();
		listeners.abort();
	};
}
