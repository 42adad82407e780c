import type { AnswerBox } from "@/db/schema/worksheets";
import type { Direction, QuestionImage } from "@/shared/pdf/messages";
import { type LocatedField, locateFields } from "../model/locateFields";
import type { Annotation } from "../model/widgets";
import { renderRegion } from "./renderRegion";
import { filterBoxes, useViewerState, type ViewerSource } from "./viewerStore";

const QUESTION_IMAGE_PIXEL_WIDTH = 1400;
// Fractions of the page's height.
const QUESTION_IMAGE_HEIGHT = 0.5;
const MIN_QUESTION_IMAGE_HEIGHT = 0.1;

/** Much cheaper than extracting the page. A damaged page has none. */
async function hasTextWidget({ content }: ViewerSource, pageIndex: number): Promise<boolean> {
	if (!("pdf" in content)) return false;
	const annotations: Annotation[] = await content.pdf
		.getPage(pageIndex + 1)
		.then((page) => page.getAnnotations())
		.catch(() => []);
	return annotations.some(({ fieldType }) => fieldType === "Tx");
}

async function listWritableFields(source: ViewerSource, pageIndex: number): Promise<LocatedField[]> {
	const boxes = filterBoxes(useViewerState.getState().answerBoxes, pageIndex);
	if (boxes.length === 0 && !(await hasTextWidget(source, pageIndex))) return [];
	return locateFields(await source.loadPage(pageIndex), boxes).filter(
		({ kind }) => kind === "text" || kind === "box",
	);
}

export async function describeBox(
	source: ViewerSource,
	{ fieldName, pageIndex }: AnswerBox,
): Promise<LocatedField> {
	const field = (await listWritableFields(source, pageIndex)).find((other) => other.fieldName === fieldName);
	if (!field) throw new Error(`pageIndex ${pageIndex} has no field with fieldName ${fieldName}`);
	return field;
}

export async function findAdjacentField(
	source: ViewerSource,
	field: AnswerBox,
	direction: Direction,
): Promise<LocatedField | null> {
	for (let { pageIndex } = field; pageIndex >= 0 && pageIndex < source.pageCount; pageIndex += direction) {
		const fields = await listWritableFields(source, pageIndex);
		if (direction === -1) fields.reverse();
		// One field can have widgets on several pages, so only the starting page is searched for it.
		const fieldIndex =
			pageIndex === field.pageIndex
				? fields.findIndex(
						({ fieldName, x, y }) => fieldName === field.fieldName && x === field.x && y === field.y,
					)
				: -1;
		const adjacentField = fields[fieldIndex + 1];
		if (adjacentField) return adjacentField;
	}
	return null;
}

export async function renderQuestionImage(
	{ content }: ViewerSource,
	{ pageIndex, y }: AnswerBox,
): Promise<QuestionImage> {
	if (!("pdf" in content)) throw new Error("renderQuestionImage requires a PDF");
	const canvas = await renderRegion(content.pdf, {
		pageIndex,
		pixelWidth: QUESTION_IMAGE_PIXEL_WIDTH,
		top: Math.max(0, y - QUESTION_IMAGE_HEIGHT),
		bottom: Math.max(y, MIN_QUESTION_IMAGE_HEIGHT),
	});
	return { uri: canvas.toDataURL("image/jpeg"), aspectRatio: canvas.width / canvas.height };
}
