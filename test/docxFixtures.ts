import { strToU8, zipSync } from "fflate";

const SCHEMAS = "http://schemas.openxmlformats.org";
const NAMESPACES = Object.entries({
	w: "wordprocessingml/2006/main",
	r: "officeDocument/2006/relationships",
	m: "officeDocument/2006/math",
	wp: "drawingml/2006/wordprocessingDrawing",
	a: "drawingml/2006/main",
	pic: "drawingml/2006/picture",
	mc: "markup-compatibility/2006",
})
	.map(([prefix, path]) => `xmlns:${prefix}="${SCHEMAS}/${path}"`)
	.join(" ");

/** One orange pixel. */
export const PNG_BYTES = Uint8Array.from(
	Buffer.from(
		"iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAADElEQVQI12P4v7MLAAT9AkPmO9exAAAAAElFTkSuQmCC",
		"base64",
	),
);

function createRelationshipsPart(pathsByType) {
	const entries = Object.entries(pathsByType).map(
		([type, path]) =>
			`<Relationship Id="${type}" Type="${SCHEMAS}/officeDocument/2006/relationships/${type}" Target="${path}"/>`,
	);
	return strToU8(
		`<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${entries.join("")}</Relationships>`,
	);
}

/** `parts` maps a relationship type, which is also its ID, to the part's inner XML or its bytes. */
export function createDocx(bodyXml, parts = {}, transformXml = (xml) => xml) {
	const createPart = (name, content) =>
		typeof content === "string"
			? strToU8(transformXml(`<w:${name} ${NAMESPACES}>${content}</w:${name}>`))
			: content;
	const types = Object.keys(parts);
	return zipSync({
		"_rels/.rels": createRelationshipsPart({ officeDocument: "word/document.xml" }),
		"word/document.xml": createPart("document", `<w:body>${bodyXml}</w:body>`),
		"word/_rels/document.xml.rels": createRelationshipsPart(
			Object.fromEntries(types.map((type) => [type, type])),
		),
		...Object.fromEntries(types.map((type) => [`word/${type}`, createPart(type, parts[type])])),
	});
}

export function createRunXml(text, propertiesXml = "") {
	return `<w:r><w:rPr>${propertiesXml}</w:rPr><w:t xml:space="preserve">${text}</w:t></w:r>`;
}

export function createParagraphXml(text, propertiesXml = "") {
	return `<w:p><w:pPr>${propertiesXml}</w:pPr>${createRunXml(text)}</w:p>`;
}

export function createListItemXml(text, { level = 0, listId = 1 } = {}) {
	return createParagraphXml(
		text,
		`<w:numPr><w:ilvl w:val="${level}"/><w:numId w:val="${listId}"/></w:numPr>`,
	);
}

/** Defines list 1 from `[format, template, start]` per level. */
export function createNumberingXml(...levels) {
	const levelsXml = levels.map(
		([format, template, start = 1], index) =>
			`<w:lvl w:ilvl="${index}"><w:start w:val="${start}"/><w:numFmt w:val="${format}"/><w:lvlText w:val="${template}"/></w:lvl>`,
	);
	return `<w:abstractNum w:abstractNumId="0">${levelsXml.join("")}</w:abstractNum><w:num w:numId="1"><w:abstractNumId w:val="0"/></w:num>`;
}

/** A paragraph that shows the `image` part at 100 by 50 pixels. */
export const PICTURE_XML = `<w:p><w:r><w:drawing><wp:inline><wp:extent cx="952500" cy="476250"/><wp:docPr descr="A volcano"/>
	<a:graphic><a:graphicData><pic:pic><pic:blipFill><a:blip r:embed="image"/></pic:blipFill></pic:pic></a:graphicData></a:graphic>
</wp:inline></w:drawing></w:r></w:p>`;

/** A quiz with a heading, interrupted numbering, a picture, and a header and a colour that cannot be kept. */
export function createQuizDocx() {
	const blocks = [
		createParagraphXml("Volcano quiz", '<w:pStyle w:val="Heading1"/>'),
		createListItemXml("What is magma?"),
		`<w:p>${createRunXml("Use the picture.", '<w:color w:val="FF0000"/>')}</w:p>`,
		PICTURE_XML,
		createListItemXml("Why does it rise?"),
	];
	return createDocx(blocks.join(""), {
		numbering: createNumberingXml(["decimal", "%1."]),
		header: createParagraphXml("Year 8 Geography"),
		image: PNG_BYTES,
	});
}
