import { ImageRun, type IRunOptions, type ParagraphChild, Tab, TextRun } from "docx";
import type { RichTextMarkType, RichTextNode } from "@/db/schema/richText";
import type { EmbeddedPicture } from "../../text/EmbeddedPicture";

const IMAGE_TYPES = { "image/png": "png", "image/jpeg": "jpg", "image/gif": "gif" } as const;
const INVALID_XML_CHARACTERS = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

/** Pasted text can hold control characters, which make Word refuse the whole file. */
export function sanitiseXmlText(text: string): string {
	return text.replace(INVALID_XML_CHARACTERS, " ");
}

function createTextRuns({ text = "", marks = [] }: RichTextNode): TextRun[] {
	// An explicit false would cancel the paragraph's style, such as a heading's bold.
	const getMarkState = (type: RichTextMarkType): true | undefined =>
		marks.some((mark) => mark.type === type) || undefined;
	const emphasis: IRunOptions = {
		bold: getMarkState("bold"),
		italics: getMarkState("italic"),
		underline: getMarkState("underline") && { type: "single" },
		strike: getMarkState("strike"),
		highlight: getMarkState("highlight") && "yellow",
		superScript: getMarkState("superscript"),
		subScript: getMarkState("subscript"),
	};
	const segments = sanitiseXmlText(text).match(/\t|[^\t]+/g) ?? [];
	return segments.map(
		(segment) =>
			new TextRun(segment === "\t" ? { ...emphasis, children: [new Tab()] } : { ...emphasis, text: segment }),
	);
}

function createImageRun(
	{ mimeType, bytes, width, height, altText }: EmbeddedPicture,
	maxWidth: number,
): ImageRun {
	const scale = Math.min(1, maxWidth / width);
	return new ImageRun({
		type: IMAGE_TYPES[mimeType],
		data: bytes,
		transformation: { width: width * scale, height: height * scale },
		altText: { name: "", description: sanitiseXmlText(altText) },
	});
}

/** Converts inline nodes, omitting voice notes. `maxPictureWidth` is in CSS pixels. */
export function createRuns(
	nodes: RichTextNode[],
	picturesById: ReadonlyMap<string, EmbeddedPicture>,
	maxPictureWidth: number,
): ParagraphChild[] {
	return nodes.flatMap((node): ParagraphChild[] => {
		if (node.type === "text") return createTextRuns(node);
		if (node.type === "hardBreak") return [new TextRun({ break: 1 })];
		const picture = picturesById.get(node.attrs?.pictureId ?? "");
		return picture ? [createImageRun(picture, maxPictureWidth)] : [];
	});
}
