import { strToU8, unzipSync, zipSync } from "fflate";
import { createDocx, createParagraphXml, createRunXml, PICTURE_XML, PNG_BYTES } from "@/test/docxFixtures";
import { createBody, createHeading, createParagraph, createText } from "@/test/richTextNodes";
import { getPlainText } from "../text/richText";
import { readDocx } from "./docx";

const OPTIONS = { createId: () => "picture-1" };

function readBody(...fixtureArguments) {
	return readDocx(createDocx(...fixtureArguments), OPTIONS);
}

async function readText(...fixtureArguments) {
	return getPlainText((await readBody(...fixtureArguments)).body);
}

describe("formatting", () => {
	test.each([
		['<w:pStyle w:val="Title"/>', createHeading(1, "Text")],
		['<w:pStyle w:val="Heading5"/>', createHeading(3, "Text")],
		['<w:outlineLvl w:val="1"/>', createHeading(2, "Text")],
		['<w:jc w:val="both"/>', createParagraph("Text", { textAlign: "justify" })],
	])("reads the paragraph property %s", async (propertiesXml, expectedBlock) => {
		expect((await readBody(createParagraphXml("Text", propertiesXml))).body).toEqual(
			createBody(expectedBlock),
		);
	});

	test("inherits alignment and emphasis through styles", async () => {
		const styles = `<w:style w:styleId="Base"><w:pPr><w:jc w:val="center"/></w:pPr><w:rPr><w:b/></w:rPr></w:style>
			<w:style w:styleId="Question"><w:basedOn w:val="Base"/></w:style>`;
		const { body } = await readBody(createParagraphXml("Why?", '<w:pStyle w:val="Question"/>'), { styles });
		expect(body).toEqual(createBody(createParagraph(createText("Why?", "bold"), { textAlign: "center" })));
	});
});

describe("text", () => {
	const [first, second] = [createRunXml("A"), createRunXml("B")];
	const textBox = `<w:txbxContent><w:p>${second}</w:p></w:txbxContent>`;

	test.each([
		["accepts tracked changes", `<w:p><w:del>${first}</w:del><w:ins>${second}</w:ins></w:p>`, "B"],
		[
			"joins paragraphs whose break was deleted",
			`<w:p><w:pPr><w:rPr><w:del/></w:rPr></w:pPr>${first}</w:p><w:p>${second}</w:p>`,
			"AB",
		],
		["omits hidden text", `<w:p>${first}${createRunXml("Answer", "<w:vanish/>")}</w:p>`, "A"],
		["keeps the result of a field", `<w:p><w:fldSimple w:instr="SEQ">${first}</w:fldSimple></w:p>`, "A"],
		["keeps markup characters as text", createParagraphXml("&lt;b&gt; &amp;amp;"), "<b> &amp;"],
		[
			"reads a text box once",
			`<w:p>${first}<w:r><mc:AlternateContent><mc:Choice><w:drawing>${textBox}</w:drawing></mc:Choice>
				<mc:Fallback><w:pict>${textBox}</w:pict></mc:Fallback></mc:AlternateContent></w:r></w:p>`,
			"A\nB",
		],
	])("%s", async (_, bodyXml, expectedText) => {
		expect(await readText(bodyXml)).toBe(expectedText);
	});

	test("moves a footnote to the end", async () => {
		const footnotes = `<w:footnote w:id="7"><w:p><w:r><w:footnoteRef/></w:r>${createRunXml(" Note")}</w:p></w:footnote>`;
		expect(
			await readText(`<w:p>${first}<w:r><w:footnoteReference w:id="7"/></w:r></w:p>`, { footnotes }),
		).toBe("A[1]\n[1] Note");
	});

	test.each([
		["a byte order mark", (xml) => `\uFEFF<?xml version="1.0"?>\r\n${xml}`],
		["other namespace prefixes", (xml) => xml.replace(/\bw(?=[:=])/g, "ns0")],
		["indentation", (xml) => xml.replaceAll("><", ">\n  <")],
	])("reads XML with %s", async (_, transformXml) => {
		const { body } = await readBody(createParagraphXml("Text", '<w:jc w:val="right"/>'), {}, transformXml);
		expect(body).toEqual(createBody(createParagraph("Text", { textAlign: "right" })));
	});
});

describe("equations", () => {
	const createTerm = (text) => `<m:r><m:t>${text}</m:t></m:r>`;
	const createStructure = (name, parts) => {
		const partsXml = Object.entries(parts).map(
			([part, text]) => `<m:${part}>${createTerm(text)}</m:${part}>`,
		);
		return `<m:${name}>${partsXml.join("")}</m:${name}>`;
	};

	test.each([
		["(a+b)/2", createStructure("f", { num: "a+b", den: "2" })],
		["1 1/2", createTerm("1") + createStructure("f", { num: "1", den: "2" })],
		["3t²", createTerm("3") + createStructure("sSup", { e: "t", sup: "2" })],
		["x^(n+1)", createStructure("sSup", { e: "x", sup: "n+1" })],
		["H₂", createStructure("sSub", { e: "H", sub: "2" })],
		["√(x+1)", createStructure("rad", { e: "x+1" })],
		["∛8", createStructure("rad", { deg: "3", e: "8" })],
		["∫₀¹ x", createStructure("nary", { sub: "0", sup: "1", e: "x" })],
		["(x-1)", createStructure("d", { e: "x-1" })],
		["sin x", createStructure("func", { fName: "sin", e: "x" })],
	])("converts %s", async (expectedText, mathXml) => {
		expect(await readText(`<w:p><m:oMath>${mathXml}</m:oMath></w:p>`)).toBe(expectedText);
	});
});

describe("pictures", () => {
	test("keeps the bytes, size and description", async () => {
		expect((await readBody(PICTURE_XML, { image: PNG_BYTES })).pictures).toEqual([
			{
				id: "picture-1",
				mimeType: "image/png",
				bytes: PNG_BYTES,
				width: 100,
				height: 50,
				altText: "A volcano",
			},
		]);
	});

	test("stores a repeated picture once", async () => {
		expect((await readBody(PICTURE_XML.repeat(3), { image: PNG_BYTES })).pictures).toHaveLength(1);
	});
});

test.each([
	[["colours"], `<w:p>${createRunXml("Red", '<w:color w:val="FF0000"/>')}</w:p>`, {}],
	[["styling"], `<w:p>${createRunXml("Big", '<w:sz w:val="48"/>')}</w:p>`, {}],
	[["styling"], `<w:p>${createRunXml("Comic", '<w:rFonts w:ascii="Comic Sans MS"/>')}</w:p>`, {}],
	[["styling"], '<w:p><w:pPr><w:ind w:left="720"/></w:pPr></w:p>', {}],
	[
		["styling"],
		'<w:tbl><w:tr><w:tc><w:tcPr><w:shd w:fill="FFFF00"/></w:tcPr><w:p/></w:tc></w:tr></w:tbl>',
		{},
	],
	[[], '<w:p><w:pPr><w:ind w:left="0"/><w:shd w:fill="auto"/></w:pPr></w:p>', {}],
	[["headers"], "<w:p/>", { header: createParagraphXml("Name:") }],
	[[], "<w:p/>", { footer: createParagraphXml("Page 1 of 2") }],
	[["pictures"], PICTURE_XML, { image: strToU8("EMF") }],
	[["drawings"], "<w:p><w:r><w:drawing><wp:inline/></w:drawing></w:r></w:p>", {}],
	[["comments"], '<w:p><w:r><w:commentReference w:id="1"/></w:r></w:p>', {}],
	[["links"], `<w:p><w:hyperlink r:id="link">${createRunXml("Site")}</w:hyperlink></w:p>`, {}],
])("reports the omissions %j", async (expectedOmissions, bodyXml, parts) => {
	expect((await readBody(bodyXml, parts)).omissions).toEqual(expectedOmissions);
});

describe("rejection", () => {
	const validBytes = createDocx(createParagraphXml("Text"));

	function createZipDeclaringSize(byteCount) {
		const archive = Buffer.from(zipSync({ "word/media/video": Uint8Array.of(0) }, { level: 0 }));
		const sizeFieldOffset = 24;
		archive.writeUInt32LE(byteCount, archive.indexOf("PK\x01\x02") + sizeFieldOffset);
		return archive;
	}

	test.each([
		["a truncated archive", "damaged", validBytes.slice(0, -40)],
		["truncated XML", "damaged", createDocx("<w:p/>", {}, (xml) => xml.slice(0, -20))],
		["an ordinary ZIP file", "unsupported", zipSync({ "notes.txt": strToU8("Text") })],
		["a spreadsheet", "unsupported", createDocx("", {}, () => "<workbook/>")],
		[
			"1,001 recorded pages",
			"tooManyPages",
			zipSync({
				...unzipSync(validBytes),
				"docProps/app.xml": strToU8("<Properties><Pages>1001</Pages></Properties>"),
			}),
		],
		["over 200 MB unpacked", "tooLargeUnpacked", createZipDeclaringSize(201 * 1024 * 1024)],
	])("rejects %s as %s", async (_, reason, bytes) => {
		await expect(readDocx(bytes, OPTIONS)).rejects.toMatchObject({ reason });
	});
});

test("stops part-way through a long file when aborted", async () => {
	const controller = new AbortController();
	const onProgress = jest.fn(() => controller.abort());
	const bytes = createDocx(createParagraphXml("Text").repeat(5000));
	await expect(readDocx(bytes, { ...OPTIONS, signal: controller.signal, onProgress })).rejects.toThrow(
		"aborted",
	);
	expect(onProgress).toHaveBeenCalledTimes(1);
});
