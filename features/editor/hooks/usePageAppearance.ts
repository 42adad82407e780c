import { useEffect } from "react";
import { useShallow } from "zustand/react/shallow";
import { usePlatform } from "@/platform/PlatformContext";
import { loadFontFaceCss } from "@/shared/fonts/fontFaceCss";
import { useSettings } from "@/shared/settings/useSettings";
import { createPageVariables } from "../model/pageVariables";
import type { EditorController } from "../services/EditorController";

/** The family that webviews/editor/page.css names. */
const CSS_FONT_FAMILY = "Writer";

/** Applies the writer's font, size, spacing and colours to the page. */
export function usePageAppearance(editor: EditorController): void {
	const { assetReader } = usePlatform();
	const font = useSettings((settings) => settings.font);
	const appearance = useSettings(
		useShallow(({ fontSize, lineSpacing, textColour, bgColour }) => ({
			fontSize,
			lineSpacing,
			textColour,
			bgColour,
		})),
	);

	useEffect(() => {
		editor.applyPageSetting({ type: "setCssVariables", variables: createPageVariables(appearance) });
	}, [editor, appearance]);

	useEffect(() => {
		let isCurrent = true;
		loadFontFaceCss(assetReader, font, CSS_FONT_FAMILY).then(
			(css) => isCurrent && editor.applyPageSetting({ type: "setFontFaces", css }),
			(error: unknown) => console.warn(`Failed to load font ${font}; the page keeps its current font`, error),
		);
		return () => {
			isCurrent = false;
		};
	}, [editor, assetReader, font]);
}
