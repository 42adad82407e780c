import { createBirpc } from "birpc";
import { type PdfPageApi, type PdfPageEvents, READY_MESSAGE, RPC_OPTIONS } from "@/shared/pdf/messages";

declare const ReactNativeWebView: { postMessage(data: string): void };

const exposedFunctions: Partial<PdfPageApi> = {};

export const app: PdfPageEvents = createBirpc<PdfPageEvents, Partial<PdfPageApi>>(exposedFunctions, {
	...RPC_OPTIONS,
	post: (data) => ReactNativeWebView.postMessage(data),
	// iOS dispatches messages on window and Android on document. The capture phase sees both, once.
	on: (listener) => addEventListener("message", (event) => listener(event.data), { capture: true }),
});

export function exposeFunctions(functions: Partial<PdfPageApi>): void {
	Object.assign(exposedFunctions, functions);
}

export function announceReady(): void {
	ReactNativeWebView.postMessage(READY_MESSAGE);
}
