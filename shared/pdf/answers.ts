import type { AnswerBox } from "@/db/schema/worksheets";
import { clampNumber } from "../math/clampNumber";
import type { AnswerField, Answers } from "./messages";

export type BoxFrame = Pick<AnswerBox, "x" | "y" | "w" | "h">;

const MIN_BOX_WIDTH = 0.08;
const MIN_BOX_HEIGHT = 0.022;

/** Offsets are fractions of the page. The box stays on the page. */
export function moveBox<Box extends BoxFrame>(box: Box, deltaX: number, deltaY: number): Box {
	return {
		...box,
		x: clampNumber(box.x + deltaX, 0, 1 - box.w),
		y: clampNumber(box.y + deltaY, 0, 1 - box.h),
	};
}

/** Moves the bottom right corner. The box stays on the page, with room for one short line. */
export function resizeBox<Box extends BoxFrame>(box: Box, deltaX: number, deltaY: number): Box {
	return {
		...box,
		w: clampNumber(box.w + deltaX, MIN_BOX_WIDTH, 1 - box.x),
		h: clampNumber(box.h + deltaY, MIN_BOX_HEIGHT, 1 - box.y),
	};
}

/** Field names come from the file, so one can equal an inherited property such as "constructor". */
export function findAnswer(fieldValues: Answers["fieldValues"], fieldName: string): string | undefined {
	return Object.hasOwn(fieldValues, fieldName) ? fieldValues[fieldName] : undefined;
}

export function getFieldValue(fieldValues: Answers["fieldValues"], field: AnswerField): string {
	return findAnswer(fieldValues, field.fieldName) ?? field.defaultValue;
}
