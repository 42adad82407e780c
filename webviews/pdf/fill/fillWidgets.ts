import {
	AcroButtonFlags,
	AcroTextFlags,
	AnnotationFlags,
	createPDFAcroField,
	drawCheckBox,
	drawRadioButton,
	grayscale,
	PDFAcroButton,
	PDFAcroChoice,
	type PDFAcroField,
	PDFAcroText,
	PDFDict,
	PDFHexString,
	PDFName,
	type PDFOperator,
	type PDFPage,
	PDFRef,
	PDFWidgetAnnotation,
	pdfDocEncodingDecode,
} from "@cantoo/pdf-lib";
import { OFF_VALUE } from "@/shared/pdf/messages";
import { getQuarterTurns } from "@/shared/pdf/pageGeometry";
import { type AnswerWriter, FONT_KEY } from "./AnswerWriter";
import { type Frame, getUprightSize, registerAppearance } from "./frames";

// In points. Some forms have fields too low for any legible text.
const MIN_TEXT_HEIGHT = 12;

export interface Widget {
	field: PDFAcroField;
	annotation: PDFWidgetAnnotation;
	frame: Frame;
	pageIndex: number;
}

/** Reads the page's annotations, because a form's field tree can omit widgets that viewers show. */
export function listWidgets(page: PDFPage, pageIndex: number): Widget[] {
	const { context } = page.doc;
	return (page.node.Annots()?.asArray() ?? []).flatMap((entry) => {
		const dictionary = context.lookup(entry);
		if (!(dictionary instanceof PDFDict) || dictionary.lookup(PDFName.of("Subtype")) !== PDFName.of("Widget"))
			return [];
		const fieldRef = dictionary.has(PDFName.of("T")) ? entry : dictionary.get(PDFName.of("Parent"));
		const fieldDictionary = context.lookup(fieldRef);
		if (!(fieldDictionary instanceof PDFDict)) return [];
		const annotation = PDFWidgetAnnotation.fromDict(dictionary);
		return {
			field: createPDFAcroField(fieldDictionary, fieldRef instanceof PDFRef ? fieldRef : context.nextRef()),
			annotation,
			frame: { ...annotation.getRectangle(), quarterTurns: getQuarterTurns(page) },
			pageIndex,
		};
	});
}

/** Returns the file's own value of a text field or dropdown. */
export function getStoredText({ field }: Widget): string | undefined {
	if (field instanceof PDFAcroChoice) return field.getValues()[0]?.decodeText();
	return field instanceof PDFAcroText ? field.getValue()?.decodeText() : undefined;
}

function enlargeFrame(frame: Frame): Frame {
	const growth = Math.max(0, MIN_TEXT_HEIGHT - getUprightSize(frame).height);
	return frame.quarterTurns % 2 === 0
		? { ...frame, y: frame.y - growth / 2, height: frame.height + growth }
		: { ...frame, x: frame.x - growth / 2, width: frame.width + growth };
}

/** Returns the text that the widget shows. */
function drawText(
	{ annotation, frame, pageIndex }: Widget,
	text: string,
	writer: AnswerWriter,
	combCellCount?: number,
): string {
	const textFrame = enlargeFrame(frame);
	const { ref, visibleText, fontSize } = writer.createAppearance(text, textFrame, pageIndex, combCellCount);
	annotation.setRectangle(textFrame);
	annotation.getOrCreateAppearanceCharacteristics().setRotation(frame.quarterTurns * 90);
	annotation.setDefaultAppearance(`/${FONT_KEY} ${fontSize} Tf 0 g`);
	annotation.dict.set(PDFName.of("AP"), annotation.dict.context.obj({ N: ref }));
	return visibleText;
}

function fillTextField(widget: Widget, field: PDFAcroText, text: string, writer: AnswerWriter): void {
	const maxLength = field.getMaxLength() ?? Infinity;
	const isComb = field.hasFlag(AcroTextFlags.Comb) && Number.isFinite(maxLength) && text.length <= maxLength;
	const visibleText = drawText(widget, text, writer, isComb ? maxLength : undefined);
	field.setValue(PDFHexString.fromText(visibleText));
	// A viewer that draws the value itself must not cut it short or keep it on one line.
	if (visibleText.length > maxLength) field.removeMaxLength();
	if (!isComb && getUprightSize(widget.frame).height >= 2 * MIN_TEXT_HEIGHT)
		field.setFlag(AcroTextFlags.Multiline);
	field.setFlagTo(AcroTextFlags.Comb, isComb);
	field.clearFlag(AcroTextFlags.RichText);
	field.dict.delete(PDFName.of("RV"));
}

function fillChoice(widget: Widget, field: PDFAcroChoice, value: string, writer: AnswerWriter): void {
	const option = field.getOptions().find((candidate) => candidate.value.decodeText() === value);
	drawText(widget, option?.display.decodeText() ?? value, writer);
	field.dict.set(PDFName.of("V"), option?.value ?? PDFHexString.fromText(value));
	field.dict.delete(PDFName.of("I"));
}

function drawButton(field: PDFAcroField, frame: Frame, filled: boolean): PDFOperator[] {
	const { width, height } = getUprightSize(frame);
	const black = grayscale(0);
	const style = {
		width: width - 1,
		height: height - 1,
		borderWidth: 0.75,
		color: grayscale(1),
		borderColor: black,
		filled,
	};
	return field.hasFlag(AcroButtonFlags.Radio)
		? drawRadioButton({ ...style, x: width / 2, y: height / 2, dotColor: black })
		: drawCheckBox({ ...style, x: 0.5, y: 0.5, thickness: 1.5, markColor: black });
}

/** Replaces the widget's appearances, which can be missing or need a symbol font that the viewer lacks. */
function fillButton({ field, annotation, frame }: Widget, value: string): void {
	const { context } = annotation.dict;
	const onName = annotation.getOnValue() ?? PDFName.of("Yes");
	const offName = PDFName.of(OFF_VALUE);
	const isOn = pdfDocEncodingDecode(onName.asBytes()) === value;
	const appearances = context.obj({});
	for (const name of [onName, offName])
		appearances.set(name, registerAppearance(context, frame, drawButton(field, frame, name === onName)));
	annotation.dict.set(PDFName.of("AP"), context.obj({ N: appearances }));
	annotation.setAppearanceState(isOn ? onName : offName);
	if (isOn || value === OFF_VALUE) field.dict.set(PDFName.of("V"), isOn ? onName : offName);
}

export function fillWidget(widget: Widget, value: string, writer: AnswerWriter): void {
	const { field, annotation } = widget;
	if (field instanceof PDFAcroText) fillTextField(widget, field, value, writer);
	if (field instanceof PDFAcroChoice) fillChoice(widget, field, value, writer);
	if (field instanceof PDFAcroButton) fillButton(widget, value);
	annotation.setFlag(AnnotationFlags.Print);
}
