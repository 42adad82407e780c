import { Schema } from "@tiptap/pm/model";
import fc from "fast-check";
import { applyBlockEdit } from "@/shared/editor/blockEdit";
import { findBlockEdit } from "./findBlockEdit";

const schema = new Schema({
	nodes: { doc: { content: "paragraph+" }, paragraph: { content: "text*" }, text: {} },
});
const createParagraph = (text) => schema.node("paragraph", null, schema.text(text));
const createDoc = (paragraphs) => schema.node("doc", null, paragraphs);
const [rock, lava, ash] = ["Rock", "Lava", "Ash"].map(createParagraph);

describe("findBlockEdit", () => {
	it("returns an edit that reproduces any document", () => {
		const arbitraryDoc = fc.array(fc.constantFrom(rock, lava, ash), { minLength: 1 }).map(createDoc);
		fc.assert(
			fc.property(arbitraryDoc, arbitraryDoc, (baseDoc, doc) => {
				expect(applyBlockEdit(baseDoc.toJSON(), findBlockEdit(baseDoc, doc))).toEqual(doc.toJSON());
			}),
			{ seed: 1 },
		);
	});

	it("holds only the changed block", () => {
		expect(findBlockEdit(createDoc([rock, lava, rock]), createDoc([rock, ash, rock])).blocks).toEqual([
			ash.toJSON(),
		]);
	});

	it("returns null for an edit above the size limit", () => {
		expect(findBlockEdit(createDoc([rock]), createDoc([createParagraph("a".repeat(10_001))]))).toBeNull();
	});
});
