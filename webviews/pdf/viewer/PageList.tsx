import "./viewer.css";
import "./fields.css";
import type { CSSProperties, ReactElement } from "react";
import { useShallow } from "zustand/shallow";
import { VIEWER_FONT_FAMILY } from "@/shared/pdf/messages";
import { PageSection } from "./PageSection";
import { usePageState, useViewerState, type ViewerSource } from "./viewerStore";

export function PageList({ source }: { source: ViewerSource }): ReactElement {
	const [viewMode, zoom, appearance, fontFaceCss] = useViewerState(
		useShallow((state) => [state.viewMode, state.zoom, state.appearance, state.fontFaceCss] as const),
	);
	const viewportWidth = usePageState((state) => state.viewportWidth);
	const variables = {
		"--page-width": viewportWidth * zoom,
		"--font-family": VIEWER_FONT_FAMILY,
		"--font-size": `${appearance.fontSize}px`,
		"--line-spacing": appearance.lineSpacing,
		"--text-colour": appearance.textColour,
		"--bg-colour": appearance.bgColour,
		"--sentence-highlight": appearance.sentenceHighlight,
		"--word-highlight": appearance.wordHighlight,
	};
	return (
		<main className={`${viewMode}-view`} style={variables as CSSProperties}>
			<style>{fontFaceCss}</style>
			{Array.from(Array(source.pageCount).keys(), (pageIndex) => (
				<PageSection key={pageIndex} source={source} pageIndex={pageIndex} />
			))}
		</main>
	);
}
