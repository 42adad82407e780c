import { MessageBridge } from "@/shared/editor/MessageBridge";
import type { EditorCommand, EditorEvent } from "@/shared/editor/messages";

declare const ReactNativeWebView: { postMessage(data: string): void };

export const bridge = new MessageBridge<EditorEvent, EditorCommand>((data) =>
	ReactNativeWebView.postMessage(data),
);
