import type { PDFDocumentProxy } from "pdfjs-dist/legacy/build/pdf.mjs";

const MAX_CANVAS_PIXEL_COUNT = 5_000_000;

interface Region {
	pageIndex: number;
	/** The width of the page in device pixels, before the limit on canvas size. */
	pixelWidth: number;
	/** Fractions of the page's height. */
	top: number;
	bottom: number;
}

/** Draws a full-width part of a page on a new canvas. Aborting `signal` rejects. */
export async function renderRegion(
	pdf: PDFDocumentProxy,
	{ pageIndex, pixelWidth, top, bottom }: Region,
	signal?: AbortSignal,
): Promise<HTMLCanvasElement> {
	const page = await pdf.getPage(pageIndex + 1);
	signal?.throwIfAborted();
	const { width, height } = page.getViewport({ scale: 1 });
	const scale = Math.min(pixelWidth / width, Math.sqrt(MAX_CANVAS_PIXEL_COUNT / (width * height)));
	const canvas = document.createElement("canvas");
	canvas.width = width * scale;
	canvas.height = height * scale * (bottom - top);
	const task = page.render({ canvas, viewport: page.getViewport({ scale, offsetY: -top * height * scale }) });
	signal?.addEventListener("abort", () => task.cancel());
	try {
		await task.promise;
		return canvas;
	} catch (error) {
		// Frees the pixels of a cancelled drawing without waiting for garbage collection.
		canvas.width = 0;
		throw error;
	} finally {
		// Frees the page's decoded images.
		page.cleanup();
	}
}
