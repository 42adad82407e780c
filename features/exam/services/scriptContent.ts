import type { CandidateDetails } from "@/db/schema/examSessions";
import type { RichTextNode } from "@/db/schema/richText";
import type { Worksheet } from "@/db/schema/worksheets";
import { i18next } from "@/locales/i18n";
import { findAnswer } from "@/shared/pdf/answers";
import { createPlainBody } from "@/shared/text/richText";
import { listCandidateRows, listSessionRows, type RecordRow } from "./examRecord";
import type { ExamScript } from "./examScript";

const HANDWRITING_RULE = "_".repeat(12);

const t = i18next.getFixedT(null, "exam");

function createHeading(text: string, level: number): RichTextNode {
	return { type: "heading", attrs: { level }, content: [{ type: "text", text }] };
}

function createParagraphs(text: string): RichTextNode[] {
	return createPlainBody(text).content ?? [];
}

function createTableRow({ label, value }: RecordRow): RichTextNode {
	return {
		type: "tableRow",
		content: [
			{ type: "tableHeader", content: createParagraphs(label) },
			{ type: "tableCell", content: createParagraphs(value) },
		],
	};
}

/** A missing detail becomes a line to complete by hand. */
export function createHeaderText(candidate: CandidateDetails): string {
	return listCandidateRows(candidate)
		.map(({ label, value }) => `${label}: ${value || HANDWRITING_RULE}`)
		.join(" · ");
}

export function createCoverSheet(script: ExamScript): RichTextNode {
	const rows = [...listCandidateRows(script.candidate), ...listSessionRows(script)];
	return {
		type: "doc",
		content: [createHeading(t("script.coverTitle"), 1), { type: "table", content: rows.map(createTableRow) }],
	};
}

/** Lists the form's fields, then the placed boxes in page order. */
function listPaperAnswers({ fieldValues, answerBoxes }: Worksheet): RecordRow[] {
	const boxNames = new Set(answerBoxes.map((box) => box.fieldName));
	const fieldRows = Object.entries(fieldValues)
		.filter(([fieldName]) => !boxNames.has(fieldName))
		.map(([fieldName, value]) => ({ label: t("script.field", { fieldName }), value }));
	const boxRows = [...answerBoxes]
		.sort((first, second) => first.pageIndex - second.pageIndex || first.y - second.y)
		.map((box) => ({
			label: t("script.box", { pageNumber: box.pageIndex + 1 }),
			value: findAnswer(fieldValues, box.fieldName) ?? "",
		}));
	return [...fieldRows, ...boxRows].filter(({ value }) => value.trim() !== "");
}

/** An empty document gets a notice, so that its page does not look like a printing fault. */
export function getTypedBody({ document }: ExamScript): RichTextNode {
	return document.plainText.trim() === "" ? createPlainBody(t("script.emptyDocument")) : document.body;
}

/** A Word file cannot hold the paper's pages, so the paper's answers follow the typed text. */
export function createWordBody(script: ExamScript): RichTextNode {
	const body = getTypedBody(script);
	const answers = script.paper ? listPaperAnswers(script.paper) : [];
	if (answers.length === 0) return body;
	return {
		type: "doc",
		content: [
			...(body.content ?? []),
			createHeading(t("script.answersTitle"), 2),
			...createParagraphs(t("script.answersHint")),
			...answers.flatMap(({ label, value }) => [createHeading(label, 3), ...createParagraphs(value)]),
		],
	};
}
