import type { PDFDocumentProxy } from "pdfjs-dist/legacy/build/pdf.mjs";
import { type ReactElement, useEffect, useRef, useState } from "react";
import { renderRegion } from "./renderRegion";
import { usePageState, useViewerState } from "./viewerStore";

// While a pinch or a resize is in progress, the previous canvas is stretched instead of redrawn.
const REDRAW_DELAY_MS = 150;

export function PageCanvas({ pdf, pageIndex }: { pdf: PDFDocumentProxy; pageIndex: number }): ReactElement {
	const containerRef = useRef<HTMLDivElement>(null);
	const [canvas, setCanvas] = useState<HTMLCanvasElement>();
	const zoom = useViewerState((state) => state.zoom);
	const pixelWidth = usePageState((state) => state.viewportWidth) * zoom * devicePixelRatio;

	useEffect(() => {
		const controller = new AbortController();
		function drawPage(): void {
			renderRegion(pdf, { pageIndex, pixelWidth, top: 0, bottom: 1 }, controller.signal).then(
				setCanvas,
				(error) => {
					if (!controller.signal.aborted) console.warn(`Failed to draw pageIndex ${pageIndex}`, error);
				},
			);
		}
		const redrawTimer = containerRef.current?.hasChildNodes()
			? setTimeout(drawPage, REDRAW_DELAY_MS)
			: undefined;
		if (redrawTimer === undefined) drawPage();
		return () => {
			clearTimeout(redrawTimer);
			controller.abort();
		};
	}, [pdf, pageIndex, pixelWidth]);

	useEffect(() => {
		if (!canvas) return;
		containerRef.current?.replaceChildren(canvas);
		return () => {
			// WebKit keeps a detached canvas's memory until its size is zero.
			canvas.width = 0;
		};
	}, [canvas]);

	return <div ref={containerRef} className="page-canvas" />;
}
