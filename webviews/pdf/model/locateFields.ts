import type { AnswerBox } from "@/db/schema/worksheets";
import type { AnswerField } from "@/shared/pdf/messages";
import { getFrameBounds, isSameColumn, isSameRow } from "./bounds";
import { LIST_MARKER } from "./lines";
import type { Bounds, PageContent, Paragraph } from "./pageContent";

export interface LocatedField extends AnswerField {
	/** The paragraph that the field belongs with, or -1 when it precedes all text. */
	paragraphIndex: number;
}

const QUESTION_START_PATTERN = new RegExp(`^(question\\b|\\d{1,2} |${LIST_MARKER} )`, "i");
const BULLET_PATTERN = /^[^\p{L}\p{N}(]/u;
const MIN_QUESTION_LENGTH = 20;
const MAX_QUESTION_LENGTH = 1500;
// In points.
const MAX_LABEL_GAP = 30;
const ROW_TOLERANCE = 4;

export function isTickField({ kind }: AnswerField): boolean {
	return kind === "checkbox" || kind === "radio";
}

/** Finds text on the field's own row: to the right of a checkbox or radio button, otherwise to its left. */
function findLabel(paragraphs: Paragraph[], field: AnswerField, area: Bounds): Paragraph | undefined {
	const row = paragraphs
		.filter(({ bounds }) => isSameRow(bounds, area))
		.sort((first, second) => first.bounds.left - second.bounds.left);
	const rightLabel = row.find(
		({ bounds }) => bounds.left > area.left && bounds.left - area.right < MAX_LABEL_GAP,
	);
	if (isTickField(field) && rightLabel) return rightLabel;
	return row.findLast(({ bounds }) => bounds.left < area.left - ROW_TOLERANCE);
}

function findParagraphAbove(paragraphs: Paragraph[], area: Bounds): Paragraph | undefined {
	const above = paragraphs.filter(({ bounds }) => bounds.top < area.top);
	const inColumn = above.filter(({ bounds }) => isSameColumn(bounds, area));
	const candidates = inColumn.length > 0 ? inColumn : above;
	const lowestEdge = Math.max(...candidates.map(({ bounds }) => bounds.bottom));
	return candidates.findLast(({ bounds }) => bounds.bottom > lowestEdge - ROW_TOLERANCE);
}

/** Joins the last paragraphs, back to a question number. Without a number nearby, it takes just enough to be a question. */
function joinQuestion(paragraphs: Paragraph[]): string {
	let question = "";
	let shortestQuestion = "";
	for (const { text } of [...paragraphs].reverse()) {
		question = `${text}\n${question}`.trimEnd();
		if (shortestQuestion.length < MIN_QUESTION_LENGTH) shortestQuestion = question;
		if (question.length > MAX_QUESTION_LENGTH) break;
		if (QUESTION_START_PATTERN.test(text) && !BULLET_PATTERN.test(text)) return question;
	}
	return shortestQuestion;
}

/** Returns a page's form fields and answer boxes in reading order, each with its question. */
export function locateFields(page: PageContent, boxes: AnswerBox[]): LocatedField[] {
	const paragraphs = page.paragraphs.filter(({ role }) => role !== "marginal");
	const boxFields = boxes.map(
		(box): AnswerField => ({ ...box, kind: "box", question: "", defaultValue: "" }),
	);
	const entries = [...page.fields, ...boxFields]
		.map((field) => {
			const area = getFrameBounds(field, page);
			const label = findLabel(paragraphs, field, area);
			const paragraph = label ?? findParagraphAbove(paragraphs, area);
			return { field, area, label, paragraphIndex: paragraph ? page.paragraphs.indexOf(paragraph) : -1 };
		})
		.sort(
			(first, second) =>
				first.paragraphIndex - second.paragraphIndex ||
				(isSameRow(first.area, second.area)
					? first.field.x - second.field.x
					: first.field.y - second.field.y),
		);
	return entries.map(({ field, label, paragraphIndex }) => {
		const previousIndex =
			entries.findLast((entry) => entry.paragraphIndex < paragraphIndex)?.paragraphIndex ?? -1;
		const question =
			label?.text ?? joinQuestion(page.paragraphs.slice(previousIndex + 1, paragraphIndex + 1));
		return { ...field, paragraphIndex, question: question || field.question };
	});
}
