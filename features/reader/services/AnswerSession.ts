import { createStore } from "zustand/vanilla";
import type { AnswerBox } from "@/db/schema/worksheets";
import { findAnswer, getFieldValue } from "@/shared/pdf/answers";
import { type AnswerField, type Answers, OFF_VALUE } from "@/shared/pdf/messages";
import type { StoredAnswers } from "./answerStorage";
import type { Viewer } from "./Viewer";

interface AnswerDependencies {
	createId(): string;
	/** `isTyping` is true when more changes are likely to follow at once. */
	onChange(answers: StoredAnswers, isTyping: boolean): void;
}

/** Changes a PDF's answers, which live in the viewer's state, and tracks the field that is open for editing. */
export class AnswerSession {
	readonly openFieldStore = createStore<{ field: AnswerField | null }>(() => ({ field: null }));
	private writtenFieldNames: Set<string>;

	constructor(
		private readonly viewer: Viewer,
		writtenFieldNames: string[],
		private readonly dependencies: AnswerDependencies,
	) {
		this.writtenFieldNames = new Set(writtenFieldNames);
	}

	/** Replaces the answers without saving them. */
	loadAnswers({ fieldValues, answerBoxes, writtenFieldNames }: StoredAnswers): void {
		this.writtenFieldNames = new Set(writtenFieldNames);
		this.viewer.stateStore.setState({ fieldValues, answerBoxes });
	}

	getValue(field: AnswerField): string {
		return getFieldValue(this.viewer.stateStore.getState().fieldValues, field);
	}

	hasAnswer(fieldName: string): boolean {
		return Boolean(findAnswer(this.viewer.stateStore.getState().fieldValues, fieldName)?.trim());
	}

	/** Toggles a checkbox or radio button, and opens any other field. */
	activateField(field: AnswerField): void {
		if (field.kind === "checkbox" || field.kind === "radio") {
			const isOn = this.getValue(field) === field.onValue;
			this.setChoice(field.fieldName, isOn ? OFF_VALUE : (field.onValue ?? OFF_VALUE));
			return;
		}
		this.viewer.stateStore.setState({
			selectedBoxName: field.kind === "box" ? field.fieldName : null,
			isPlacingBox: false,
		});
		this.openFieldStore.setState({ field });
	}

	closeField = (): void => {
		const { field } = this.openFieldStore.getState();
		this.openFieldStore.setState({ field: null });
		if (field) void this.viewer.callPage((page) => page.revealField(field));
	};

	setChoice(fieldName: string, value: string): void {
		this.updateAnswers(({ fieldValues }) => ({ fieldValues: { ...fieldValues, [fieldName]: value } }));
	}

	setText(fieldName: string, text: string): void {
		this.writtenFieldNames.add(fieldName);
		this.updateAnswers(({ fieldValues }) => ({ fieldValues: { ...fieldValues, [fieldName]: text } }), true);
	}

	startPlacingBox = (): void =>
		this.viewer.stateStore.setState({ isPlacingBox: true, selectedBoxName: null });

	/** Also cancels placing a box. */
	deselectBox = (): void => this.viewer.stateStore.setState({ isPlacingBox: false, selectedBoxName: null });

	addBox(frame: Omit<AnswerBox, "fieldName">): void {
		const box = { ...frame, fieldName: this.dependencies.createId() };
		this.updateAnswers(({ answerBoxes }) => ({ answerBoxes: [...answerBoxes, box] }));
		this.viewer.stateStore.setState({ isPlacingBox: false, selectedBoxName: box.fieldName });
	}

	async openBox(box: AnswerBox): Promise<void> {
		const field = await this.viewer.callPage((page) => page.describeBox(box));
		if (field) this.activateField(field);
	}

	updateBox(box: AnswerBox): void {
		this.updateAnswers(({ answerBoxes }) => ({
			answerBoxes: answerBoxes.map((other) => (other.fieldName === box.fieldName ? box : other)),
		}));
	}

	removeBox(fieldName: string): void {
		this.deselectBox();
		this.writtenFieldNames.delete(fieldName);
		this.updateAnswers(({ answerBoxes, fieldValues }) => ({
			answerBoxes: answerBoxes.filter((box) => box.fieldName !== fieldName),
			fieldValues: Object.fromEntries(Object.entries(fieldValues).filter(([name]) => name !== fieldName)),
		}));
	}

	private updateAnswers(getChanges: (answers: Answers) => Partial<Answers>, isTyping = false): void {
		this.viewer.stateStore.setState(getChanges);
		const { fieldValues, answerBoxes } = this.viewer.stateStore.getState();
		this.dependencies.onChange(
			{ fieldValues, answerBoxes, writtenFieldNames: [...this.writtenFieldNames] },
			isTyping,
		);
	}
}
