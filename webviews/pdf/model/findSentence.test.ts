import { findSentence } from "./findSentence";

const PAGES = [
	[
		{ text: "Rock melts. Magma rises.", role: "body" },
		{ text: "Page 1", role: "marginal" },
	],
	[],
	[{ text: "Lava cools.", role: "body" }],
];

function createSource() {
	return {
		pageCount: PAGES.length,
		loadPage: jest.fn(async (pageIndex) => ({ paragraphs: PAGES[pageIndex] })),
	};
}

test.each([
	["the sentence around the position", 0, 3, 1, "Rock melts."],
	["the next sentence", 0, 11, 1, "Magma rises."],
	["text past a footer and a blank page", 0, 24, 1, "Lava cools."],
	["the previous page's last sentence", 2, 0, -1, "Magma rises."],
	["nothing after the end", 2, 11, 1, undefined],
])("findSentence finds %s", async (_name, pageIndex, characterOffset, direction, expectedText) => {
	const sentence = await findSentence(
		createSource(),
		{ pageIndex, paragraphIndex: 0, characterOffset },
		direction,
	);
	expect(sentence?.text).toBe(expectedText);
});

test("findSentence loads no page beyond its result", async () => {
	const source = createSource();
	await findSentence(source, { pageIndex: 0, paragraphIndex: 0, characterOffset: 0 }, 1);
	expect(source.loadPage.mock.calls).toEqual([[0]]);
});
