import { KeyboardController, KeyboardEvents } from "react-native-keyboard-controller";
import { createStore } from "zustand/vanilla";
import type { KeyboardObserver } from "../KeyboardObserver";

/** In an edge-to-edge Android app, keyboard-controller's height includes the navigation bar. */
export function createKeyboardObserver(): KeyboardObserver {
	const heightStore = createStore<number>(() => 0);
	KeyboardEvents.addListener("keyboardWillShow", (event) => heightStore.setState(event.height));
	// A keyboard that changes height while open, such as the emoji panel, may report only the "did" event.
	KeyboardEvents.addListener("keyboardDidShow", (event) => heightStore.setState(event.height));
	KeyboardEvents.addListener("keyboardWillHide", () => heightStore.setState(0));
	KeyboardEvents.addListener("keyboardDidHide", () => heightStore.setState(0));
	return {
		getHeight: heightStore.getState,
		subscribe: heightStore.subscribe,
		dismiss: () => void KeyboardController.dismiss(),
	};
}
