import type { PDFContext, PDFOperator, PDFPage, PDFRef } from "@cantoo/pdf-lib";
import type { BoxFrame } from "@/shared/pdf/answers";
import { getQuarterTurns, getVisibleArea, type Rectangle } from "@/shared/pdf/pageGeometry";
import type { Size } from "./textLayout";

/** A rectangle with the clockwise quarter turns at which its page is displayed. */
export interface Frame extends Rectangle {
	quarterTurns: number;
}

/** The size that a reader sees. */
export function getUprightSize({ width, height, quarterTurns }: Frame): Size {
	return quarterTurns % 2 === 0 ? { width, height } : { width: height, height: width };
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
