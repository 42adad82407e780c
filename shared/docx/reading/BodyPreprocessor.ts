import escapeHtml from "escape-html";
import type { EmbeddedPicture } from "../../text/EmbeddedPicture";
import type { DocxOmission } from "../docx";
import { hasFontOrShading, hasIndent } from "./directStyling";
import type { DocumentParts } from "./documentParts";
import { detectImageType, findPictureReferences, type PictureReference } from "./drawings";
import { formatEquation } from "./equations";
import { ListCounter } from "./ListCounter";
import { getParagraphFormat, type ParagraphFormat } from "./paragraphFormat";
import { WordStyles } from "./WordStyles";
import {
	findChild,
	findDescendants,
	getChildValue,
	getDescendantText,
	indexChildren,
	serialiseElement,
	type XmlElement,
} from "./xml";

const EMPHASIS_PROPERTIES = ["w:b", "w:i", "w:u", "w:strike", "w:highlight", "w:vertAlign"];
const DEFAULT_COLOURS = [undefined, "auto", "000000"];
const FALSE_VALUES = ["0", "false", "off"];

function createTextXml(text: string): string {
	return `<w:t>${escapeHtml(text)}</w:t>`;
}

function createBookmarkXml(name: string): string {
	return `<w:bookmarkStart w:name="${name}"/>`;
}

/** True when a tracked change deleted the paragraph's end, which joins it to the next paragraph. */
export function isJoinedToNext(paragraph: XmlElement): boolean {
	return findChild(findChild(findChild(paragraph, "w:pPr"), "w:rPr"), "w:del") !== undefined;
}

/**
 * Rewrites body XML so that mammoth loses nothing and needs no other part. Equations and notes become text, and
 * style emphasis becomes direct emphasis. Paragraph formats and pictures are recorded here under the name of a
 * bookmark, which mammoth passes through in position.
 */
export class BodyPreprocessor {
	readonly formatsByBookmark = new Map<string, ParagraphFormat>();
	readonly picturesByBookmark = new Map<string, EmbeddedPicture>();
	readonly omissions = new Set<DocxOmission>();
	private readonly bookmarksByPicture = new Map<string, string>();
	private readonly styles: WordStyles;
	private readonly listCounter: ListCounter;
	private readonly footnotes: Map<string | undefined, XmlElement>;
	private readonly endnotes: Map<string | undefined, XmlElement>;
	private readonly referencedNotes: XmlElement[] = [];
	/** Set while the content of a note is rewritten. */
	private noteNumber: number | undefined;

	constructor(
		private readonly parts: DocumentParts,
		private readonly createId: () => string,
	) {
		this.styles = new WordStyles(parts.listXmlParts("styles")[0]);
		this.listCounter = new ListCounter(parts.listXmlParts("numbering")[0]);
		this.footnotes = indexChildren(parts.listXmlParts("footnotes")[0], "w:footnote", "w:id");
		this.endnotes = indexChildren(parts.listXmlParts("endnotes")[0], "w:endnote", "w:id");
	}

	/** Call in document order. Runs inside `element` inherit the emphasis of `paragraphStyleId`. */
	rewriteElement(element: XmlElement, paragraphStyleId?: string): string {
		switch (element.name) {
			case "w:p":
				return this.rewriteParagraph(element);
			case "w:r":
				return this.rewriteRun(element, paragraphStyleId);
			case "m:oMath":
			case "m:oMathPara":
				return `<w:r>${createTextXml(formatEquation(element))}</w:r>`;
			case "w:drawing":
			case "w:pict":
			case "w:object":
				return this.rewriteDrawing(element);
			case "mc:AlternateContent": {
				const choice = findChild(element, "mc:Choice");
				const content = findChild(choice, "w:drawing") ? choice : findChild(element, "mc:Fallback");
				return this.rewriteChildren(content, paragraphStyleId);
			}
			case "w:footnoteReference":
				return this.rewriteNoteReference(this.footnotes.get(element.attributes["w:id"]));
			case "w:endnoteReference":
				return this.rewriteNoteReference(this.endnotes.get(element.attributes["w:id"]));
			case "w:footnoteRef":
			case "w:endnoteRef":
				return createTextXml(`[${this.noteNumber}]`);
			case "w:hyperlink":
				if (element.attributes["r:id"]) this.omissions.add("links");
				return this.rewriteChildren(element, paragraphStyleId);
			case "w:fldSimple":
			case "w:dir":
			case "w:bdo":
			case "w:ruby":
			case "w:rubyBase":
				return this.rewriteChildren(element, paragraphStyleId);
			case "w:cr":
				return "<w:br/>";
			case "w:ptab":
				return "<w:tab/>";
			case "w:commentReference":
				return this.omitContent("comments");
			case "w:altChunk":
				return this.omitContent("objects");
			case "w:tcPr":
				if (hasFontOrShading(element)) this.omissions.add("styling");
				return serialiseElement(element, this.rewriteChildren(element));
			case "w:pPr":
			case "w:rPr":
				return hasFontOrShading(element) ? this.omitContent("styling") : "";
			case "w:tblPr":
			case "w:bookmarkStart":
			case "w:moveFrom":
				return "";
			case "w:del":
				// The empty element still marks a deleted table row.
				return "<w:del/>";
			default:
				return serialiseElement(
					element,
					this.rewriteChildren(element, paragraphStyleId) || escapeHtml(element.text),
				);
		}
	}

	/** Returns the footnotes and endnotes that the body referred to. Call after the last block of the body. */
	rewriteNotes(): string[] {
		return this.referencedNotes.map((note, index) => {
			this.noteNumber = index + 1;
			return this.rewriteChildren(note);
		});
	}

	private rewriteChildren(parent: XmlElement | undefined, paragraphStyleId?: string): string {
		return (parent?.children ?? []).map((child) => this.rewriteElement(child, paragraphStyleId)).join("");
	}

	private omitContent(omission: DocxOmission): string {
		this.omissions.add(omission);
		return "";
	}

	private rewriteParagraph(paragraph: XmlElement): string {
		if (isJoinedToNext(paragraph))
			return `<w:p><w:pPr><w:rPr><w:del/></w:rPr></w:pPr>${this.rewriteChildren(paragraph)}</w:p>`;
		const styleId = getChildValue(findChild(paragraph, "w:pPr"), "w:pStyle");
		const properties = this.styles.resolveProperties(paragraph, "w:pPr", [styleId]);
		const marker = this.listCounter.countParagraph(properties);
		if (!marker && hasIndent(findChild(paragraph, "w:pPr"))) this.omissions.add("styling");
		const format = getParagraphFormat(properties, this.styles.getName(styleId), marker);
		const bookmark = `paragraph-${this.formatsByBookmark.size}`;
		this.formatsByBookmark.set(bookmark, format);
		// A heading has its own weight, so its style adds no marks.
		const contentXml = this.rewriteChildren(paragraph, format.headingLevel ? undefined : styleId);
		return `<w:p>${createBookmarkXml(bookmark)}${contentXml}</w:p>`;
	}

	private rewriteRun(run: XmlElement, paragraphStyleId: string | undefined): string {
		const directProperties = findChild(run, "w:rPr");
		const styleIds = [getChildValue(directProperties, "w:rStyle"), paragraphStyleId];
		const properties = this.styles.resolveProperties(run, "w:rPr", styleIds);
		const hiddenProperty = findChild(properties, "w:vanish");
		if (hiddenProperty && !FALSE_VALUES.includes(hiddenProperty.attributes["w:val"] ?? "")) return "";
		if (!DEFAULT_COLOURS.includes(getChildValue(directProperties, "w:color"))) this.omissions.add("colours");
		const emphasisXml = EMPHASIS_PROPERTIES.flatMap((name) => findChild(properties, name) ?? [])
			.map((property) => serialiseElement(property, ""))
			.join("");
		return `<w:r>${emphasisXml && `<w:rPr>${emphasisXml}</w:rPr>`}${this.rewriteChildren(run)}</w:r>`;
	}

	private rewriteNoteReference(note: XmlElement | undefined): string {
		if (!note) return "";
		this.referencedNotes.push(note);
		return createTextXml(`[${this.referencedNotes.length}]`);
	}

	private rewriteDrawing(drawing: XmlElement): string {
		// The relationship IDs in a note do not refer to the parts of the main document.
		if (this.noteNumber !== undefined) return this.omitContent("pictures");
		const pictures = findPictureReferences(drawing);
		const textBoxes = findDescendants(drawing, "w:txbxContent", "dgm:relIds");
		const shapeCount = findDescendants(drawing, "wps:wsp").length;
		if (pictures.length + textBoxes.length === 0 || shapeCount > textBoxes.length)
			this.omissions.add("drawings");
		if (drawing.name === "w:object") this.omissions.add("objects");

		const pictureXml = pictures.map((picture) => this.rewritePicture(picture)).join("");
		const textBoxXml = textBoxes
			.map((box) => (box.name === "w:txbxContent" ? this.rewriteChildren(box) : this.rewriteDiagram(box)))
			.join("");
		// mammoth moves the content of a w:pict to after the enclosing paragraph.
		return `${pictureXml}<w:pict>${textBoxXml}</w:pict>`;
	}

	/** Keeps the words of a SmartArt diagram as paragraphs. */
	private rewriteDiagram({ attributes }: XmlElement): string {
		this.omissions.add("diagrams");
		return findDescendants(this.parts.findXmlPart(attributes["r:dm"]), "a:p")
			.map((paragraph) => getDescendantText(paragraph, "a:t"))
			.filter((text) => text !== "")
			.map((text) => `<w:p><w:r>${createTextXml(text)}</w:r></w:p>`)
			.join("");
	}

	/** A repeated picture, such as a tick box, is stored once. */
	private rewritePicture(reference: PictureReference): string {
		const pictureKey = JSON.stringify(reference);
		const knownBookmark = this.bookmarksByPicture.get(pictureKey);
		if (knownBookmark) return createBookmarkXml(knownBookmark);

		const { relationshipId, ...appearance } = reference;
		const bytes = this.parts.readPartBytes(relationshipId);
		const mimeType = bytes && detectImageType(bytes);
		if (!bytes || !mimeType) return this.omitContent("pictures");
		const bookmark = `picture-${this.picturesByBookmark.size}`;
		this.bookmarksByPicture.set(pictureKey, bookmark);
		this.picturesByBookmark.set(bookmark, { id: this.createId(), mimeType, bytes, ...appearance });
		return createBookmarkXml(bookmark);
	}
}
