import * as fontkit from "@cantoo/fontkit";
import {
	drawObject,
	PDFBool,
	PDFDict,
	PDFDocument,
	PDFInvalidObject,
	PDFName,
	type PDFRef,
	popGraphicsState,
	pushGraphicsState,
	translate,
} from "@cantoo/pdf-lib";
import { findAnswer } from "@/shared/pdf/answers";
import type { FillRequest } from "@/shared/pdf/messages";
import { AnswerWriter, FONT_KEY } from "./AnswerWriter";
import { fillWidget, getStoredText, listWidgets } from "./fillWidgets";
import { getBoxFrame } from "./frames";

/** Opens a file that has at most an owner password. Decryption leaves objects behind that would corrupt the copy. */
async function loadDocument(bytes: Uint8Array): Promise<PDFDocument> {
	const pdf = await PDFDocument.load(bytes, { password: "", updateMetadata: false, parseSpeed: Infinity });
	for (const [ref, object] of pdf.context.enumerateIndirectObjects()) {
		const isEncryptionDictionary =
			object instanceof PDFDict && object.get(PDFName.of("Filter")) === PDFName.of("Standard");
		if (isEncryptionDictionary || object instanceof PDFInvalidObject) pdf.context.delete(ref);
	}
	return pdf;
}

function ensureDictionary(parent: PDFDict, key: string): PDFDict {
	if (!parent.lookupMaybe(PDFName.of(key), PDFDict)) parent.set(PDFName.of(key), parent.context.obj({}));
	return parent.lookup(PDFName.of(key), PDFDict);
}

/** Makes viewers show the written appearances instead of drawing their own or an XFA form. */
function prepareForm(form: PDFDict, fontRef: PDFRef): void {
	form.delete(PDFName.of("NeedAppearances"));
	form.delete(PDFName.of("XFA"));
	ensureDictionary(ensureDictionary(form, "DR"), "Font").set(PDFName.of(FONT_KEY), fontRef);
}

/** Fills form fields, draws answer boxes into their pages, and appends extra pages for answers that do not fit. */
export async function fillPdf(
	pdfBytes: Uint8Array,
	fontBytes: Uint8Array,
	{ fieldValues, answerBoxes, labels }: FillRequest,
): Promise<{ bytes: Uint8Array; missingCharacters: string[] }> {
	const pdf = await loadDocument(pdfBytes);
	pdf.registerFontkit(fontkit);
	const font = await pdf.embedFont(fontBytes, { subset: true, features: { liga: false } });
	const writer = new AnswerWriter(pdf, font, labels);
	const form = pdf.catalog.AcroForm();
	// Such a form relied on the viewer to draw the values that it already has.
	const shouldDrawStoredText = form?.lookup(PDFName.of("NeedAppearances")) === PDFBool.True;
	if (form) prepareForm(form, font.ref);
	// Usage rights are signed over the original bytes, and Adobe Reader warns when they no longer match.
	pdf.catalog.delete(PDFName.of("Perms"));

	const sortedBoxes = [...answerBoxes].sort((first, second) => first.y - second.y);
	for (const [pageIndex, page] of pdf.getPages().entries()) {
		for (const widget of listWidgets(page, pageIndex)) {
			const answer = findAnswer(fieldValues, widget.field.getFullyQualifiedName() ?? "");
			const value = answer ?? (shouldDrawStoredText ? getStoredText(widget) : undefined);
			if (value !== undefined) fillWidget(widget, value, writer);
		}
		for (const box of sortedBoxes) {
			const answer = findAnswer(fieldValues, box.fieldName);
			if (box.pageIndex !== pageIndex || !answer?.trim()) continue;
			const frame = getBoxFrame(page, box);
			const name = page.node.newXObject("Answer", writer.createAppearance(answer, frame, pageIndex).ref);
			page.pushOperators(
				pushGraphicsState(),
				translate(frame.x, frame.y),
				drawObject(name),
				popGraphicsState(),
			);
		}
	}
	writer.appendExtraPages();

	const bytes = await pdf.save({
		useObjectStreams: false,
		updateFieldAppearances: false,
		objectsPerTick: Infinity,
	});
	return { bytes, missingCharacters: [...writer.missingCharacters] };
}
