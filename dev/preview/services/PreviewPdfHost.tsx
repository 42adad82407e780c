import { Asset } from "expo-asset";
import { type ReactElement, useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from "react";
import type { PdfHostProps } from "@/platform/PdfHost";
import pageAssetId from "@/webviews/pdf/generated/index.html";

// Stands in for the object that react-native-webview injects.
const BRIDGE_SCRIPT =
	'<script>window.ReactNativeWebView = { postMessage: (data) => parent.postMessage(data, "*") }</script>';

let pageUrlPromise: Promise<string> | undefined;

async function createPageUrl(): Promise<string> {
	const response = await fetch(Asset.fromModule(pageAssetId).uri);
	return URL.createObjectURL(new Blob([await response.blob(), BRIDGE_SCRIPT], { type: "text/html" }));
}

/** The sandbox gives the page an opaque origin, as a file URL has in a phone's WebView. */
export function PreviewPdfHost({ ref, label, onMessage, onError }: PdfHostProps): ReactElement | null {
	const frameRef = useRef<HTMLIFrameElement>(null);
	const [pageUrl, setPageUrl] = useState<string>();
	const reportError = useEffectEvent(onError);
	const receiveMessage = useEffectEvent((event: MessageEvent) => {
		if (event.source === frameRef.current?.contentWindow) onMessage(event.data);
	});
	useImperativeHandle(
		ref,
		() => ({ postMessage: (data) => frameRef.current?.contentWindow?.postMessage(data, "*") }),
		[],
	);
	useEffect(() => {
		pageUrlPromise ??= createPageUrl();
		pageUrlPromise.then(setPageUrl, reportError);
		addEventListener("message", receiveMessage);
		return () => removeEventListener("message", receiveMessage);
	}, []);

	if (!pageUrl) return null;
	return (
		<iframe
			ref={frameRef}
			title={label}
			src={pageUrl}
			sandbox="allow-scripts"
			style={{ position: "absolute", width: "100%", height: "100%", border: 0, colorScheme: "light" }}
		/>
	);
}
