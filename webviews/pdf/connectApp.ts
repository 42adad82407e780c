import { createBirpc } from "birpc";
import { type PdfPageApi, type PdfPageEvents, READY_MESSAGE, RPC_OPTIONS } from "@/shared/pdf/messages";

declare const ReactNativeWebView: { postMessage(data: string): void };

/** Exposes `api` to the app, and returns the app's event handlers. */
export function connectApp(api: Partial<PdfPageApi>): PdfPageEvents {
	const app = createBirpc<PdfPageEvents, Partial<PdfPageApi>>(api, {
		...RPC_OPTIONS,
		post: (data) => ReactNativeWebView.postMessage(data),
		// iOS dispatches messages on window and Android on document. The capture phase sees both, once.
		on: (listener) => addEventListener("message", (event) => listener(event.data), { capture: true }),
	});
	ReactNativeWebView.postMessage(READY_MESSAGE);
	return app;
}
