import { fromByteArray } from "base64-js";
import escapeHtml from "escape-html";
import type { RichTextMarkType, RichTextNode } from "@/db/schema/richText";
import type { EmbeddedPicture } from "../text/EmbeddedPicture";

type HtmlAttributes = Record<string, string | number | null | undefined>;

const MARK_TAGS: Record<RichTextMarkType, string> = {
	bold: "strong",
	italic: "em",
	underline: "u",
	strike: "s",
	highlight: "mark",
	superscript: "sup",
	subscript: "sub",
};
const HEADING_TAGS = ["h1", "h2", "h3"];

function renderStartTag(tag: string, attributes: HtmlAttributes): string {
	const renderedAttributes = Object.entries(attributes)
		.filter(([, value]) => value !== null && value !== undefined)
		.map(([name, value]) => ` ${name}="${escapeHtml(String(value))}"`);
	return `<${tag}${renderedAttributes.join("")}>`;
}

function renderElement(tag: string, innerHtml: string, attributes: HtmlAttributes = {}): string {
	return `${renderStartTag(tag, attributes)}${innerHtml}</${tag}>`;
}

function renderTextBlock(tag: string, innerHtml: string, { attrs }: RichTextNode): string {
	// A browser gives no height to an empty last line, which is answer space in a worksheet.
	const hasEmptyLastLine = innerHtml === "" || innerHtml.endsWith("<br>");
	return renderElement(tag, hasEmptyLastLine ? `${innerHtml}<br>` : innerHtml, {
		style: attrs?.textAlign && `text-align:${attrs.textAlign}`,
	});
}

function renderPicture({ mimeType, bytes, width, height, altText }: EmbeddedPicture): string {
	return renderStartTag("img", {
		src: `data:${mimeType};base64,${fromByteArray(bytes)}`,
		width,
		height,
		alt: altText,
	});
}

function renderNode(node: RichTextNode, picturesById: ReadonlyMap<string, EmbeddedPicture>): string {
	const { attrs = {}, content = [], marks = [] } = node;
	const innerHtml = content.map((child) => renderNode(child, picturesById)).join("");
	switch (node.type) {
		case "doc":
			return innerHtml;
		case "paragraph":
			return renderTextBlock("p", innerHtml, node);
		case "heading":
			return renderTextBlock(HEADING_TAGS[(attrs.level ?? 1) - 1] ?? "h3", innerHtml, node);
		case "bulletList":
			return renderElement("ul", innerHtml);
		case "orderedList":
			return renderElement("ol", innerHtml, { start: attrs.start, type: attrs.type });
		case "listItem":
			return renderElement("li", innerHtml);
		case "table":
			return renderElement("table", innerHtml);
		case "tableRow":
			return renderElement("tr", innerHtml);
		case "tableCell":
			return renderElement("td", innerHtml, { colspan: attrs.colspan, rowspan: attrs.rowspan });
		case "tableHeader":
			return renderElement("th", innerHtml, { colspan: attrs.colspan, rowspan: attrs.rowspan });
		case "text":
			return marks.reduce(
				(html, mark) => renderElement(MARK_TAGS[mark.type], html),
				escapeHtml(node.text ?? ""),
			);
		case "hardBreak":
			return "<br>";
		case "picture": {
			const picture = picturesById.get(attrs.pictureId ?? "");
			return picture ? renderPicture(picture) : "";
		}
		case "voiceNote":
			return "";
	}
}

/** Returns an HTML fragment with escaped text and inline pictures. Voice notes are omitted. */
export function renderRichTextHtml(body: RichTextNode, pictures: readonly EmbeddedPicture[]): string {
	return renderNode(body, new Map(pictures.map((picture) => [picture.id, picture])));
}
