import fc from "fast-check";
import { strFromU8, unzipSync } from "fflate";
import { PNG_BYTES } from "@/test/docxFixtures";
import {
	createBody,
	createBulletList,
	createCell,
	createHeading,
	createOrderedList,
	createParagraph,
	createTable,
	createText,
} from "@/test/richTextNodes";
import { getDocumentPageLayout } from "../printing/OutputDocument";
import { readDocx, writeDocx } from "./docx";

const PICTURE = {
	id: "picture-1",
	mimeType: "image/png",
	bytes: PNG_BYTES,
	width: 120,
	height: 80,
	altText: "A <volcano>",
};
const PICTURE_NODE = { type: "picture", attrs: { pictureId: PICTURE.id } };

function exportBody(body, options = {}) {
	return writeDocx({ title: "Essay", body, pictures: [PICTURE], ...options }, getDocumentPageLayout("GB"));
}

async function reimportBody(body, options) {
	return readDocx(await exportBody(body, options), { createId: () => PICTURE.id });
}

async function exportPart(name, body, options) {
	return strFromU8(unzipSync(await exportBody(body, options))[`word/${name}.xml`]);
}

function hasNoAdjacent(isConflict) {
	return (nodes) => nodes.every((node, index) => index === 0 || !isConflict(nodes[index - 1], node));
}

function createBodyArbitrary() {
	const createList = (arbitrary, minLength = 1) => fc.array(arbitrary, { minLength, maxLength: 3 });
	const characters = fc.constantFrom(..."ab Z9.<>&\"'’\tπ≤ł語😀", "&amp;", "{list-0-0}", "CURRENT");
	const text = fc
		.tuple(
			fc.string({ unit: characters, minLength: 1, maxLength: 5 }),
			fc.subarray(["bold", "italic", "underline", "strike", "highlight"]),
			fc.subarray(["superscript", "subscript"], { maxLength: 1 }),
		)
		.map(([value, marks, scripts]) => createText(value, ...marks, ...scripts));
	const hasSameMarks = (first, second) =>
		first.text && second.text && JSON.stringify(first.marks) === JSON.stringify(second.marks);
	const inlines = createList(
		fc.oneof(text, text, fc.constantFrom({ type: "hardBreak" }, PICTURE_NODE)),
		0,
	).filter(hasNoAdjacent(hasSameMarks));
	const alignment = fc.record({ textAlign: fc.constantFrom(null, "center", "right", "justify") });
	const paragraph = fc.tuple(inlines, alignment).map((values) => createParagraph(...values));
	const heading = fc
		.tuple(fc.integer({ min: 1, max: 3 }), inlines, alignment)
		.map((values) => createHeading(...values));
	const numbering = fc.record({
		start: fc.integer({ min: 1, max: 40 }),
		type: fc.constantFrom(null, "a", "A", "i", "I"),
	});

	function createListArbitrary(depth) {
		const laterBlock = depth === 0 ? paragraph : fc.oneof(paragraph, createListArbitrary(depth - 1));
		const items = createList(
			fc.tuple(paragraph, fc.array(laterBlock, { maxLength: 2 })).map((blocks) => blocks.flat()),
		);
		return fc.oneof(
			items.map(createBulletList),
			fc.tuple(items, numbering).map((values) => createOrderedList(...values)),
		);
	}

	const cellBlocks = createList(fc.oneof(paragraph, heading, createListArbitrary(0)));
	const row = fc
		.tuple(fc.constantFrom("tableCell", "tableHeader"), cellBlocks, cellBlocks)
		.map(([type, ...cells]) => cells.map((blocks) => createCell(blocks, { type })));
	const block = fc.oneof(paragraph, heading, createListArbitrary(2), createList(row).map(createTable));
	return createList(block)
		.filter(hasNoAdjacent((first, second) => first.type === "table" && second.type === "table"))
		.map((blocks) => createBody(...blocks));
}

test("any document re-imports unchanged, with no omissions", async () => {
	const property = fc.asyncProperty(createBodyArbitrary(), async (body) => {
		const content = await reimportBody(body);
		expect([content.body, content.omissions]).toEqual([body, []]);
	});
	await fc.assert(property, { seed: 5, numRuns: 60 });
});

test("merged cells re-import unchanged", async () => {
	const body = createBody(
		createTable([
			[createCell("Tall", { rowspan: 2 }), createCell("Wide", { colspan: 2 })],
			[createCell("Left"), createCell("Right")],
		]),
	);
	expect((await reimportBody(body)).body).toEqual(body);
});

test("a picture re-imports unchanged", async () => {
	expect((await reimportBody(createBody(createParagraph(PICTURE_NODE)))).pictures).toEqual([PICTURE]);
});

test.each(["CURRENT", "SECTION", "{list-0-0}"])(
	"keeps the text %s, which docx uses as a placeholder",
	async (text) => {
		const body = createBody(createOrderedList([text]));
		expect((await reimportBody(body)).body).toEqual(body);
	},
);

test("scales a wide picture to the text area", async () => {
	const pictures = [{ ...PICTURE, width: 2000, height: 1000 }];
	const content = await reimportBody(createBody(createParagraph(PICTURE_NODE)), { pictures });
	expect(content.pictures[0]).toMatchObject({ width: 601, height: 301 });
});

test("omits voice notes", async () => {
	const body = createBody(createParagraph(["Idea", { type: "voiceNote", attrs: { voiceNoteId: "note-1" } }]));
	expect((await reimportBody(body)).body).toEqual(createBody("Idea"));
});

test("replaces characters that XML forbids", async () => {
	expect((await reimportBody(createBody("A\u000BB\uD83DC"))).body).toEqual(createBody("A B C"));
});

test.each([
	["a Word heading style", "document", {}, '<w:pStyle w:val="Heading2"/>'],
	["page number fields", "footer1", {}, /PAGE<.*NUMPAGES</],
	["the header text", "header1", { headerText: "Łucja 王" }, "Łucja 王"],
	["double spacing", "styles", { isDoubleSpaced: true }, 'w:line="480"'],
	[
		"the cover sheet as its own section",
		"document",
		{ coverSheet: createBody("Cover", "Times") },
		/Cover.*<w:sectPr.*Rocks/,
	],
])("writes %s", async (_, partName, options, expectedXml) => {
	expect(await exportPart(partName, createBody(createHeading(2, "Rocks")), options)).toMatch(expectedXml);
});
