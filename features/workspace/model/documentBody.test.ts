import { createDocumentBody } from "./documentBody";

const TAGS = { paragraph: "p", bulletList: "ul", listItem: "li" };

function formatNode(node) {
	if (node.type === "text") return node.text;
	const tag = node.type === "heading" ? `h${node.attrs.level}` : (TAGS[node.type] ?? node.type);
	return node.content ? `${tag}(${node.content.map(formatNode).join(" ")})` : tag;
}

function formatBody(points) {
	return createDocumentBody(points).content.map(formatNode).join(" ");
}

test("makes headings, nested points and a line to write on after each section", () => {
	const points = [0, 1, 2, 3, 2, 1].map((depth, index) => ({ depth, text: "abcdef"[index] }));
	expect(formatBody(points)).toBe("h1(a) h2(b) ul(li(p(c) ul(li(p(d)))) li(p(e))) p h2(f) p");
});

test("puts media under its caption", () => {
	expect(formatBody([{ depth: 0, text: "Etna", media: { type: "picture" } }])).toBe("h1(Etna) p(picture) p");
});

test("makes no empty heading for media without a caption", () => {
	expect(formatBody([{ depth: 0, text: "", media: { type: "voiceNote" } }])).toBe("p(voiceNote) p");
});

test("keeps every point of a long chain within four list levels", () => {
	const body = formatBody(Array.from({ length: 30 }, (_, depth) => ({ depth, text: "x" })));
	expect([body.match(/x/g).length, body.match(/ul/g).length]).toEqual([30, 4]);
});
