import type { PDFContext, PDFOperator, PDFPage, PDFRef } from "@cantoo/pdf-lib";
import type { BoxFrame } from "@/shared/pdf/answers";
import type { Size } from "./textLayout";

/** In PDF user space, from the bottom left corner of the unrotated page. */
export interface Rectangle extends Size {
	x: number;
	y: number;
}

/** A rectangle with the clockwise quarter turns at which its page is displayed. */
export interface Frame extends Rectangle {
	quarterTurns: number;
}

export function getQuarterTurns(page: PDFPage): number {
	return (((page.getRotation().angle / 90) % 4) + 4) % 4;
}

/** The size that a reader sees. */
export function getUprightSize({ width, height, quarterTurns }: Frame): Size {
	return quarterTurns % 2 === 0 ? { width, height } : { width: height, height: width };
}

/** Viewers display the intersection of the crop box and the media box. */
function getVisibleArea(page: PDFPage): Rectangle {
	const boxes = [page.getCropBox(), page.getMediaBox()];
	const x = Math.max(...boxes.map((box) => Math.min(box.x, box.x + box.width)));
	const y = Math.max(...boxes.map((box) => Math.min(box.y, box.y + box.height)));
	const right = Math.min(...boxes.map((box) => Math.max(box.x, box.x + box.width)));
	const top = Math.min(...boxes.map((box) => Math.max(box.y, box.y + box.height)));
	return { x, y, width: right - x, height: top - y };
}

/** Converts fractions of the displayed page to PDF user space. */
export function getBoxFrame(page: PDFPage, displayedBox: BoxFrame): Frame {
	const quarterTurns = getQuarterTurns(page);
	let box = displayedBox;
	for (let turn = 0; turn < quarterTurns; turn++)
		box = { x: box.y, y: 1 - box.x - box.w, w: box.h, h: box.w };
	const area = getVisibleArea(page);
	return {
		x: area.x + box.x * area.width,
		y: area.y + (1 - box.y - box.h) * area.height,
		width: box.w * area.width,
		height: box.h * area.height,
		quarterTurns,
	};
}

/** Registers a form XObject whose `operators` draw in the upright size, and which fills `frame` from its origin. */
export function registerAppearance(
	context: PDFContext,
	frame: Frame,
	operators: PDFOperator[],
	fonts: Record<string, PDFRef> = {},
): PDFRef {
	const { width, height } = getUprightSize(frame);
	const matrices = [
		[1, 0, 0, 1, 0, 0],
		[0, 1, -1, 0, height, 0],
		[-1, 0, 0, -1, width, height],
		[0, -1, 1, 0, 0, width],
	];
	return context.register(
		context.formXObject(operators, {
			BBox: [0, 0, width, height],
			Matrix: matrices[frame.quarterTurns],
			Resources: { Font: fonts },
		}),
	);
}
