import { useEffect } from "react";
import { useShallow } from "zustand/shallow";
import { usePlatform } from "@/platform/PlatformContext";
import { loadFontFaceCss } from "@/shared/fonts/fontFaceCss";
import { VIEWER_FONT_FAMILY, type ViewerAppearance } from "@/shared/pdf/messages";
import { getHighlightColours } from "@/shared/settings/pageColours";
import type { Settings } from "@/shared/settings/settings";
import { useSettings } from "@/shared/settings/useSettings";
import type { Viewer } from "../services/Viewer";

export function getViewerAppearance({
	fontSize,
	lineSpacing,
	textColour,
	bgColour,
}: Settings): ViewerAppearance {
	return { fontSize, lineSpacing, textColour, bgColour, ...getHighlightColours({ textColour, bgColour }) };
}

/** Keeps the Text view in the writer's font and colours. */
export function useViewerAppearance(viewer: Viewer | undefined): void {
	const { assetReader } = usePlatform();
	const appearance = useSettings(useShallow(getViewerAppearance));
	const fontId = useSettings((settings) => settings.font);
	useEffect(() => viewer?.stateStore.setState({ appearance }), [viewer, appearance]);
	useEffect(() => {
		if (!viewer) return;
		loadFontFaceCss(assetReader, fontId, VIEWER_FONT_FAMILY).then(
			(fontFaceCss) => viewer.stateStore.setState({ fontFaceCss }),
			(error) => console.warn(`Failed to load fontId ${fontId}`, error),
		);
	}, [viewer, assetReader, fontId]);
}
