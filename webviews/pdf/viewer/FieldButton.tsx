import type { ReactElement } from "react";
import { getFieldValue } from "@/shared/pdf/answers";
import type { AnswerField } from "@/shared/pdf/messages";
import { app } from "../appConnection";
import { isTickField } from "../model/locateFields";
import { useViewerState } from "./viewerStore";

/** Shows a field's answer in either view. The app does all editing, so the page never opens a keyboard. */
export function FieldButton({ field }: { field: AnswerField }): ReactElement {
	const value = useViewerState((state) => getFieldValue(state.fieldValues, field));
	const labels = useViewerState((state) => state.labels);
	const isReadOnly = useViewerState((state) => state.isReadOnly);
	const commonProps = {
		"data-field": field.fieldName,
		disabled: isReadOnly,
		onClick: () => app.onFieldTap(field),
	};

	if (isTickField(field)) {
		const roleProps = { role: field.kind, "aria-checked": value === field.onValue };
		return (
			<button
				type="button"
				className="tick"
				aria-label={field.question || labels.answer}
				{...roleProps}
				{...commonProps}
			/>
		);
	}
	const text = field.options?.find((option) => option.value === value)?.label ?? value;
	const placeholder = field.kind === "dropdown" ? labels.chooseAnswer : labels.writeAnswer;
	const visibleText = text || (isReadOnly ? "" : placeholder);
	return (
		<button
			type="button"
			className={`answer ${field.kind}`}
			aria-label={[labels.answer, field.question, visibleText].filter(Boolean).join(", ")}
			{...commonProps}
		>
			{text || (!isReadOnly && <span className="placeholder">{placeholder}</span>)}
		</button>
	);
}
