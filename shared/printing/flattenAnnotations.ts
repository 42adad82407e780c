import {
	AnnotationFlags,
	concatTransformationMatrix,
	drawObject,
	PDFArray,
	PDFDict,
	PDFName,
	PDFNumber,
	type PDFOperator,
	type PDFPage,
	PDFRef,
	PDFStream,
	popGraphicsState,
	pushGraphicsState,
} from "@cantoo/pdf-lib";
import type { Rectangle } from "../pdf/pageGeometry";

function readNumbers(dictionary: PDFDict, key: string): number[] | undefined {
	const array = dictionary.lookupMaybe(PDFName.of(key), PDFArray);
	return array?.asArray().map((_, index) => array.lookup(index, PDFNumber).asNumber());
}

/** Returns the bounding box of `rectangle` after `matrix`, which defaults to the identity. */
function getBounds(rectangle: number[], matrix: number[] = []): Rectangle {
	const [left = 0, bottom = 0, right = 0, top = 0] = rectangle;
	const [a = 1, b = 0, c = 0, d = 1, e = 0, f = 0] = matrix;
	const corners = [left, right].flatMap((x) => [bottom, top].map((y) => ({ x, y })));
	const xValues = corners.map(({ x, y }) => a * x + c * y + e);
	const yValues = corners.map(({ x, y }) => b * x + d * y + f);
	const x = Math.min(...xValues);
	const y = Math.min(...yValues);
	return { x, y, width: Math.max(...xValues) - x, height: Math.max(...yValues) - y };
}

/** A checkbox or radio button has one appearance per state. */
function findVisibleAppearance(annotation: PDFDict): PDFRef | undefined {
	const flags = annotation.lookupMaybe(PDFName.of("F"), PDFNumber)?.asNumber() ?? 0;
	if (flags & AnnotationFlags.Hidden) return undefined;
	const normalEntry = annotation.lookupMaybe(PDFName.of("AP"), PDFDict)?.get(PDFName.of("N"));
	const states = annotation.context.lookup(normalEntry);
	const state = annotation.lookupMaybe(PDFName.of("AS"), PDFName);
	const entry = states instanceof PDFDict ? state && states.get(state) : normalEntry;
	return entry instanceof PDFRef ? entry : undefined;
}

/** Maps the appearance onto the annotation's rectangle, as ISO 32000-1 section 12.5.5 specifies. */
function createDrawOperators(page: PDFPage, annotation: PDFDict): PDFOperator[] {
	const appearanceRef = findVisibleAppearance(annotation);
	const appearance = annotation.context.lookup(appearanceRef);
	if (!appearanceRef || !(appearance instanceof PDFStream)) return [];
	const rectangle = readNumbers(annotation, "Rect");
	const boundingBox = readNumbers(appearance.dict, "BBox");
	if (!rectangle || !boundingBox) return [];
	const source = getBounds(boundingBox, readNumbers(appearance.dict, "Matrix"));
	if (source.width === 0 || source.height === 0) return [];
	const target = getBounds(rectangle);
	const scaleX = target.width / source.width;
	const scaleY = target.height / source.height;
	// An appearance may omit its subtype, whereas page content requires it.
	appearance.dict.set(PDFName.of("Subtype"), PDFName.of("Form"));
	return [
		pushGraphicsState(),
		concatTransformationMatrix(
			scaleX,
			0,
			0,
			scaleY,
			target.x - source.x * scaleX,
			target.y - source.y * scaleY,
		),
		drawObject(page.node.newXObject("Annotation", appearanceRef)),
		popGraphicsState(),
	];
}

/** Moves form fields and other annotations into the page's content. pdf-lib's `flatten` covers only the field tree. */
export function flattenAnnotations(page: PDFPage): void {
	const operators = (page.node.Annots()?.asArray() ?? []).flatMap((entry) => {
		const annotation = page.doc.context.lookup(entry);
		return annotation instanceof PDFDict ? createDrawOperators(page, annotation) : [];
	});
	// This also gives a blank page the content stream that embedding requires.
	page.pushOperators(...operators);
	page.node.delete(PDFName.of("Annots"));
}
