import { Document, Footer, Header, type ISectionOptions, Packer, PageNumber, Paragraph, TextRun } from "docx";
import type { RichTextNode } from "@/db/schema/richText";
import type { PageLayout } from "@/platform/Printer";
import { formatPageLabel, type OutputDocument } from "../../printing/OutputDocument";
import { BlockWriter } from "./BlockWriter";
import { sanitiseXmlText } from "./createRuns";
import { createWordStyles, FOOTER_STYLE_ID, HEADER_STYLE_ID, TWIPS_PER_POINT } from "./wordStyles";

function createHeader(text: string): Header {
	return new Header({ children: [new Paragraph({ style: HEADER_STYLE_ID, text: sanitiseXmlText(text) })] });
}

function createFooter(): Footer {
	const { CURRENT, TOTAL_PAGES } = PageNumber;
	// docx writes a field for each run child that equals a PageNumber constant.
	const segments = formatPageLabel(CURRENT, TOTAL_PAGES).split(new RegExp(`(${CURRENT}|${TOTAL_PAGES})`));
	const runs = segments.map((segment) => new TextRun({ children: [segment] }));
	return new Footer({ children: [new Paragraph({ style: FOOTER_STYLE_ID, children: runs })] });
}

export async function buildDocx(output: OutputDocument, page: PageLayout): Promise<Uint8Array> {
	const { title, body, pictures, coverSheet, headerText, isDoubleSpaced = false } = output;
	const size = { width: page.width * TWIPS_PER_POINT, height: page.height * TWIPS_PER_POINT };
	const margin = page.margin * TWIPS_PER_POINT;
	const writer = new BlockWriter(pictures);

	function createSection(root: RichTextNode): ISectionOptions {
		return {
			properties: { page: { size, margin: { top: margin, right: margin, bottom: margin, left: margin } } },
			headers: headerText ? { default: createHeader(headerText) } : undefined,
			footers: { default: createFooter() },
			children: writer.writeChildren(root, { width: size.width - 2 * margin }),
		};
	}

	const sections = (coverSheet ? [coverSheet, body] : [body]).map(createSection);
	const wordDocument = new Document({
		title: sanitiseXmlText(title),
		creator: "",
		lastModifiedBy: "",
		styles: createWordStyles(isDoubleSpaced),
		numbering: { config: writer.numberingDefinitions },
		sections,
	});
	return new Uint8Array(await Packer.toArrayBuffer(wordDocument));
}
