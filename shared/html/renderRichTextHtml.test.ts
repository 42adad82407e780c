import {
	createCell,
	createHeading,
	createOrderedList,
	createParagraph,
	createTable,
	createText,
} from "@/test/richTextNodes";
import { renderRichTextHtml } from "./renderRichTextHtml";

const PICTURE = {
	id: "picture-1",
	mimeType: "image/png",
	bytes: Uint8Array.of(1, 2, 3),
	width: 20,
	height: 10,
	altText: 'A "cone"',
};

test.each([
	["escaped text", createParagraph("<script>&"), "<p>&lt;script&gt;&amp;</p>"],
	["marks", createText("x", "bold", "superscript"), "<sup><strong>x</strong></sup>"],
	[
		"an aligned heading",
		createHeading(2, "Rocks", { textAlign: "center" }),
		'<h2 style="text-align:center">Rocks</h2>',
	],
	["an empty paragraph with a line's height", createParagraph(), "<p><br></p>"],
	[
		"list numbering",
		createOrderedList(["Part"], { start: 3, type: "a" }),
		'<ol start="3" type="a"><li><p>Part</p></li></ol>',
	],
	[
		"a merged cell",
		createTable([[createCell("A", { colspan: 2 })]]),
		'<table><tr><td colspan="2" rowspan="1"><p>A</p></td></tr></table>',
	],
	[
		"an inline picture",
		{ type: "picture", attrs: { pictureId: PICTURE.id } },
		'<img src="data:image/png;base64,AQID" width="20" height="10" alt="A &quot;cone&quot;">',
	],
	["nothing for a voice note", { type: "voiceNote", attrs: { voiceNoteId: "note-1" } }, ""],
])("renders %s", (_, node, expectedHtml) => {
	expect(renderRichTextHtml(node, [PICTURE])).toBe(expectedHtml);
});
