import { CoreBridge, RichText, useEditorBridge } from "@10play/tentap-editor";
import { type ReactElement, useImperativeHandle, useReducer } from "react";
import type { WebViewProps } from "react-native-webview";
import { editorHtml } from "@/webviews/editor/generated/html";
import type { EditorHostProps } from "../EditorHost";

// RichText and `focus` need the core bridge. The page ignores its messages and follows the app's own protocol.
const BRIDGE_EXTENSIONS = [CoreBridge];
const THEME = { webview: { backgroundColor: "transparent" } };
// A URL outside the whitelist would open in the browser, so every URL is passed to `isInitialPage`.
const ALL_ORIGINS = ["*"];
const RESTRICTED_MENU_ITEMS: WebViewProps["suppressMenuItems"] = ["lookup", "translate", "replace", "share"];

function isInitialPage({ url }: { url: string }): boolean {
	return url === "about:blank";
}

export function TenTapEditorHost({
	ref,
	autoFocus,
	isMenuRestricted,
	onMessage,
}: EditorHostProps): ReactElement {
	// WebView.reload() leaves the page blank on iOS, so a terminated WebView is replaced.
	const [webViewKey, remountWebView] = useReducer((key: number) => key + 1, 0);
	const editor = useEditorBridge({
		customSource: editorHtml,
		bridgeExtensions: BRIDGE_EXTENSIONS,
		theme: THEME,
		autofocus: autoFocus,
	});
	useImperativeHandle(ref, () => ({
		postMessage: (data) => editor.webviewRef.current?.postMessage(data),
		requestFocus: () => editor.focus(),
	}));

	return (
		<RichText
			key={webViewKey}
			editor={editor}
			onMessage={(event) => onMessage(event.nativeEvent.data)}
			onContentProcessDidTerminate={remountWebView}
			onRenderProcessGone={remountWebView}
			originWhitelist={ALL_ORIGINS}
			onShouldStartLoadWithRequest={isInitialPage}
			allowsLinkPreview={false}
			suppressMenuItems={isMenuRestricted ? RESTRICTED_MENU_ITEMS : undefined}
			automaticallyAdjustContentInsets={false}
			overScrollMode="never"
			setBuiltInZoomControls={false}
			// The writer's own size setting scales the page.
			textZoom={100}
		/>
	);
}
