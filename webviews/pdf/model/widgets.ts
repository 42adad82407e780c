import type { AnswerField } from "@/shared/pdf/messages";
import type { PageSize } from "./pageContent";

/** The properties of a pdf.js annotation that describe a form widget. pdf.js declares no type for them. */
export interface Annotation {
	rect: number[];
	fieldType?: "Tx" | "Btn" | "Ch" | "Sig";
	fieldName?: string;
	fieldValue?: string | string[] | null;
	alternativeText?: string;
	readOnly?: boolean;
	hidden?: boolean;
	checkBox?: boolean;
	radioButton?: boolean;
	exportValue?: string;
	buttonValue?: string;
	options?: { exportValue: string; displayValue: string }[];
}

interface Viewport extends PageSize {
	convertToViewportRectangle(rect: number[]): number[];
}

function getFieldKind({ fieldType, checkBox, radioButton }: Annotation): AnswerField["kind"] | null {
	if (fieldType === "Tx") return "text";
	if (fieldType === "Ch") return "dropdown";
	if (checkBox) return "checkbox";
	return radioButton ? "radio" : null;
}

/** Returns the widgets that a student can fill in. */
export function collectFields(
	annotations: Annotation[],
	pageIndex: number,
	viewport: Viewport,
): AnswerField[] {
	return annotations.flatMap((annotation) => {
		const kind = getFieldKind(annotation);
		if (!kind || !annotation.fieldName || annotation.readOnly || annotation.hidden) return [];
		const [x1 = 0, y1 = 0, x2 = 0, y2 = 0] = viewport.convertToViewportRectangle(annotation.rect);
		return {
			kind,
			fieldName: annotation.fieldName,
			pageIndex,
			x: Math.min(x1, x2) / viewport.width,
			y: Math.min(y1, y2) / viewport.height,
			w: Math.abs(x2 - x1) / viewport.width,
			h: Math.abs(y2 - y1) / viewport.height,
			question: annotation.alternativeText ?? "",
			defaultValue: [annotation.fieldValue].flat()[0]?.replace(/\r\n?/g, "\n") ?? "",
			onValue: annotation.exportValue ?? annotation.buttonValue ?? "Yes",
			options: annotation.options?.map((option) => ({
				value: option.exportValue,
				label: option.displayValue,
			})),
		};
	});
}
