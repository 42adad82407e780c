import { useAssets } from "expo-asset";
import { type ReactElement, useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from "react";
import { WebView } from "react-native-webview";
import pageAssetId from "@/webviews/pdf/generated/index.html";
import type { PdfHostProps } from "../PdfHost";
import { isCrashLoop, isPageRequest } from "./pdfHostPolicy";

export function NativePdfHost({ ref, label, onMessage, onError }: PdfHostProps): ReactElement | null {
	const webViewRef = useRef<WebView>(null);
	const [assets, assetError] = useAssets(pageAssetId);
	const [terminationTimes, setTerminationTimes] = useState<number[]>([]);
	const reportError = useEffectEvent(onError);
	useImperativeHandle(ref, () => ({ postMessage: (data) => webViewRef.current?.postMessage(data) }), []);
	useEffect(() => {
		if (assetError) reportError(assetError);
	}, [assetError]);

	function handleTermination(): void {
		const times = [...terminationTimes, Date.now()];
		if (isCrashLoop(times, Date.now()))
			onError(new Error(`The PDF WebView was terminated ${times.length} times`));
		else setTerminationTimes(times);
	}

	const pageUri = assets?.[0]?.localUri;
	if (!pageUri) return null;
	return (
		<WebView
			// A terminated WebView cannot be reloaded, only replaced.
			key={terminationTimes.length}
			ref={webViewRef}
			aria-label={label}
			source={{ uri: pageUri }}
			allowFileAccess
			// A URL outside originWhitelist would open in the system browser instead of being refused below.
			originWhitelist={["*"]}
			onShouldStartLoadWithRequest={({ url }) => isPageRequest(url, pageUri)}
			onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
			onError={({ nativeEvent }) =>
				onError(new Error(`${pageUri} failed to load: ${nativeEvent.description}`))
			}
			onContentProcessDidTerminate={handleTermination}
			onRenderProcessGone={handleTermination}
			// The page scrolls and zooms its own content, and its text must line up with the drawn PDF.
			scrollEnabled={false}
			setBuiltInZoomControls={false}
			textZoom={100}
			minimumFontSize={1}
			dataDetectorTypes={["none"]}
			allowsLinkPreview={false}
			style={{ backgroundColor: "transparent" }}
		/>
	);
}
