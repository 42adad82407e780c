import { type ReactElement, useEffect, useImperativeHandle, useRef } from "react";
import type { EditorHostProps } from "@/platform/EditorHost";
import { editorHtml } from "@/webviews/editor/generated/html";

const BRIDGE_SCRIPT =
	'<script>ReactNativeWebView = { postMessage: (data) => parent.postMessage(data, "*") }</script>';
const PAGE_HTML = editorHtml.replace("<head>", `<head>${BRIDGE_SCRIPT}`);
const FRAME_STYLE = { position: "absolute", width: "100%", height: "100%", border: 0 } as const;

/** Runs the phone's editor page in an iframe. */
export function IframeEditorHost({ ref, onMessage }: EditorHostProps): ReactElement {
	const frameRef = useRef<HTMLIFrameElement>(null);
	useImperativeHandle(ref, () => ({
		// Dispatches the event directly, as react-native-webview does. Chromium defers a posted message behind later keys.
		postMessage: (data) =>
			queueMicrotask(() =>
				frameRef.current?.contentWindow?.dispatchEvent(new MessageEvent("message", { data })),
			),
		requestFocus: () => frameRef.current?.focus(),
	}));
	useEffect(() => {
		function handleMessage(event: MessageEvent<string>): void {
			if (event.source === frameRef.current?.contentWindow) onMessage(event.data);
		}
		addEventListener("message", handleMessage);
		return () => removeEventListener("message", handleMessage);
	}, [onMessage]);
	return <iframe ref={frameRef} title="Editor" srcDoc={PAGE_HTML} style={FRAME_STYLE} />;
}
