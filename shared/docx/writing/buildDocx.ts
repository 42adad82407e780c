import { Document, Footer, Header, type ISectionOptions, Packer, PageNumber, Paragraph, TextRun } from "docx";
import type { RichTextNode } from "@/db/schema/richText";
import type { PageLayout } from "@/platform/Printer";
import { formatPageLabel, type OutputDocument } from "../../printing/OutputDocument";
import { type Task, yieldProgress } from "../../tasks/task";
import { BlockWriter, type WordBlock } from "./BlockWriter";
import { sanitiseXmlText } from "./createRuns";
import { createWordStyles, FOOTER_STYLE_ID, HEADER_STYLE_ID, TWIPS_PER_POINT } from "./wordStyles";

const BLOCKS_PER_STEP = 100;
const BUILDING_FRACTION = 0.6;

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

export async function buildDocx(output: OutputDocument, page: PageLayout, task: Task): Promise<Uint8Array> {
	const { title, body, pictures, coverSheet, headerText, isDoubleSpaced = false } = output;
	const size = { width: page.width * TWIPS_PER_POINT, height: page.height * TWIPS_PER_POINT };
	const margin = page.margin * TWIPS_PER_POINT;
	const writer = new BlockWriter(pictures);

	async function createSection({ content = [] }: RichTextNode): Promise<ISectionOptions> {
		const children: WordBlock[] = [];
		for (const index of content.keys()) {
			if (index % BLOCKS_PER_STEP === 0)
				await yieldProgress(task, (BUILDING_FRACTION * index) / content.length);
			children.push(...writer.writeBlockAt(content, index, { width: size.width - 2 * margin }));
		}
		return {
			properties: { page: { size, margin: { top: margin, right: margin, bottom: margin, left: margin } } },
			headers: headerText ? { default: createHeader(headerText) } : undefined,
			footers: { default: createFooter() },
			children,
		};
	}

	const sections = coverSheet ? [await createSection(coverSheet)] : [];
	sections.push(await createSection(body));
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
