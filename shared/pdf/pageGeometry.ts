import type { PDFPage } from "@cantoo/pdf-lib";

/** In PDF user space, from the bottom left corner of the unrotated page. */
export interface Rectangle {
	x: number;
	y: number;
	width: number;
	height: number;
}

/** Returns the clockwise quarter turns at which `page` is displayed, from 0 to 3. */
export function getQuarterTurns(page: PDFPage): number {
	return (((page.getRotation().angle / 90) % 4) + 4) % 4;
}

/** Viewers display the intersection of the crop box and the media box. */
export function getVisibleArea(page: PDFPage): Rectangle {
	const boxes = [page.getCropBox(), page.getMediaBox()];
	const x = Math.max(...boxes.map((box) => Math.min(box.x, box.x + box.width)));
	const y = Math.max(...boxes.map((box) => Math.min(box.y, box.y + box.height)));
	const right = Math.min(...boxes.map((box) => Math.max(box.x, box.x + box.width)));
	const top = Math.min(...boxes.map((box) => Math.max(box.y, box.y + box.height)));
	return { x, y, width: right - x, height: top - y };
}
