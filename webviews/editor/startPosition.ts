import type { Node } from "@tiptap/pm/model";

/** Returns where writing continues: the first section that has a heading and no text, or else the end of `doc`. */
export function findStartPosition(doc: Node): number {
	let position = 0;
	for (const [index, block] of doc.children.entries()) {
		const isBetweenHeadings = [index - 1, index + 1].every(
			(adjacentIndex) => doc.maybeChild(adjacentIndex)?.type.name === "heading",
		);
		if (isBetweenHeadings && block.childCount === 0) return position + 1;
		position += block.nodeSize;
	}
	return position;
}
