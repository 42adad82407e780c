import { randomUUID } from "node:crypto";
import { createDocx, createListItemXml, createNumberingXml, createParagraphXml } from "@/test/docxFixtures";
import { createBulletList, createHeading, createOrderedList, createParagraph } from "@/test/richTextNodes";
import { readDocx } from "./docx";

const QUESTION_NUMBERING = createNumberingXml(["decimal", "%1."], ["lowerLetter", "(%2)"]);

async function readBlocks(paragraphs, numbering, styles = "") {
	const { body } = await readDocx(createDocx(paragraphs.join(""), { numbering, styles }), {
		createId: randomUUID,
	});
	return body.content;
}

test("continues numbering after answer space", async () => {
	const blocks = await readBlocks(
		[createListItemXml("One"), "<w:p/>", createListItemXml("Two")],
		QUESTION_NUMBERING,
	);
	expect(blocks).toEqual([
		createOrderedList(["One"]),
		createParagraph(),
		createOrderedList(["Two"], { start: 2 }),
	]);
});

test("restarts lettered parts under each question", async () => {
	const question = [createListItemXml("Question"), createListItemXml("Part", { level: 1 })];
	const expectedItem = ["Question", createOrderedList(["Part"], { type: "a" })];
	expect(await readBlocks([...question, ...question], QUESTION_NUMBERING)).toEqual([
		createOrderedList([expectedItem, expectedItem]),
	]);
});

test("continues lettered parts after answer space", async () => {
	const part = createListItemXml("Part", { level: 1 });
	const blocks = await readBlocks([createListItemXml("Question"), part, "<w:p/>", part], QUESTION_NUMBERING);
	expect(blocks.at(-1)).toEqual(createOrderedList(["Part"], { type: "a", start: 2 }));
});

test.each([
	[["upperRoman", "%1.", 4], createOrderedList(["Item"], { type: "I", start: 4 })],
	[["upperLetter", "%1)"], createOrderedList(["Item"], { type: "A" })],
	[["bullet", "o"], createBulletList(["Item"])],
	[["decimal", "Question %1:", 3], createParagraph("Question 3: Item")],
	[["bullet", " "], createParagraph("Item")],
	[["none", ""], createParagraph("Item")],
])("keeps the label of level %j", async (level, expectedBlock) => {
	expect(await readBlocks([createListItemXml("Item")], createNumberingXml(level))).toEqual([expectedBlock]);
});

test("keeps a multi-level number as text", async () => {
	const numbering = createNumberingXml(["decimal", "%1.", 2], ["decimal", "%1.%2"]);
	const blocks = await readBlocks(
		[createListItemXml("Topic"), createListItemXml("Part", { level: 1 })],
		numbering,
	);
	expect(blocks[1]).toEqual(createParagraph("2.1 Part"));
});

test.each([
	["continues a list with the same definition", "", 2],
	[
		"restarts a list with a start override",
		'<w:lvlOverride w:ilvl="0"><w:startOverride w:val="1"/></w:lvlOverride>',
		1,
	],
])("%s", async (_, overrideXml, expectedStart) => {
	const numbering = `${QUESTION_NUMBERING}<w:num w:numId="2"><w:abstractNumId w:val="0"/>${overrideXml}</w:num>`;
	const blocks = await readBlocks(
		[createListItemXml("One"), createListItemXml("Next", { listId: 2 })],
		numbering,
	);
	expect(blocks[1].attrs.start).toBe(expectedStart);
});

test("numbers a heading through its style", async () => {
	const styles = `<w:style w:styleId="Titre1"><w:name w:val="heading 1"/><w:pPr><w:numPr><w:numId w:val="1"/></w:numPr></w:pPr></w:style>`;
	const blocks = await readBlocks(
		[createParagraphXml("Rocks", '<w:pStyle w:val="Titre1"/>')],
		QUESTION_NUMBERING,
		styles,
	);
	expect(blocks).toEqual([createHeading(1, "1. Rocks")]);
});

test("keeps a list whole when it spans several batches", async () => {
	const texts = Array.from({ length: 1000 }, (_, index) => `Item ${index}`);
	const blocks = await readBlocks(
		texts.map((text) => createListItemXml(text)),
		QUESTION_NUMBERING,
	);
	expect(blocks).toEqual([createOrderedList(texts)]);
});
