import type { BackButton } from "@/platform/BackButton";

/** The Escape key runs the app's own Back handlers. */
export function createBackButton(): BackButton {
	let handlers: (() => boolean)[] = [];
	addEventListener(
		"keydown",
		(event) => {
			if (event.key === "Escape") handlers.some((handler) => handler());
		},
		{ capture: true },
	);
	return {
		subscribe: (handler) => {
			handlers = [handler, ...handlers];
			return () => {
				handlers = handlers.filter((other) => other !== handler);
			};
		},
	};
}
