import { createStore } from "zustand/vanilla";
import type { KeyboardObserver } from "@/platform/KeyboardObserver";
import { previewOptions } from "../previewOptions";
import { createKeyboardElement } from "./keyboardElement";

// Focus changes inside an iframe raise no event in the parent, so the observer polls.
const FOCUS_POLL_INTERVAL_MS = 40;
const TEXT_INPUT_SELECTOR = 'input:not([type="file"]), textarea, [contenteditable="true"]';

function findFocusedTextInput(): HTMLElement | null {
	const { activeElement } = document;
	const focusedElement =
		activeElement instanceof HTMLIFrameElement ? activeElement.contentDocument?.activeElement : activeElement;
	return focusedElement?.matches(TEXT_INPUT_SELECTOR) ? (focusedElement as HTMLElement) : null;
}

/** Typical heights for a landscape phone, a small phone, a phone and a tablet. */
function getKeyboardHeight(): number {
	if (innerHeight < 500) return 190;
	if (innerHeight < 700) return 250;
	return innerWidth < 700 ? 291 : 340;
}

/** With `?keyboard=1`, reports a keyboard and covers its area while text has focus. */
export function createKeyboardObserver(): KeyboardObserver {
	const heightStore = createStore<number>(() => 0);
	// On a phone, pressing a button leaves the focus in the text. A browser would move it.
	addEventListener("mousedown", (event) => {
		if (event.target instanceof Element && !event.target.closest(TEXT_INPUT_SELECTOR)) event.preventDefault();
	});
	if (previewOptions.hasSimulatedKeyboard) {
		const keyboardElement = document.body.appendChild(createKeyboardElement(findFocusedTextInput));
		heightStore.subscribe((height) => keyboardElement.style.setProperty("height", `${height}px`));
		setInterval(() => {
			const input = findFocusedTextInput();
			heightStore.setState(input && input.inputMode !== "none" ? getKeyboardHeight() : 0);
		}, FOCUS_POLL_INTERVAL_MS);
	}
	return {
		getHeight: heightStore.getState,
		subscribe: heightStore.subscribe,
		dismiss: () => {
			findFocusedTextInput()?.blur();
			// Moves the focus out of an iframe, so that the page receives the Escape key.
			window.focus();
			heightStore.setState(0);
		},
	};
}
