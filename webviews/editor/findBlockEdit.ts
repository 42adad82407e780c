import type { Node } from "@tiptap/pm/model";
import type { BlockEdit } from "@/shared/editor/blockEdit";

/** In document positions, which are about one per character. It bounds the message sent on each key. */
const MAX_EDIT_SIZE = 10_000;

/** Returns the edit that turns `baseDoc` into `doc`, or null when its blocks exceed MAX_EDIT_SIZE. */
export function findBlockEdit(baseDoc: Node, doc: Node): BlockEdit | null {
	let startIndex = 0;
	let baseEndIndex = baseDoc.childCount;
	let endIndex = doc.childCount;
	const hasBlocksInBoth = (): boolean => startIndex < baseEndIndex && startIndex < endIndex;
	// ProseMirror shares unchanged nodes between document versions, so identity is enough.
	while (hasBlocksInBoth() && baseDoc.child(startIndex) === doc.child(startIndex)) startIndex++;
	while (hasBlocksInBoth() && baseDoc.child(baseEndIndex - 1) === doc.child(endIndex - 1)) {
		baseEndIndex--;
		endIndex--;
	}
	const blocks = doc.children.slice(startIndex, endIndex);
	if (blocks.reduce((size, block) => size + block.nodeSize, 0) > MAX_EDIT_SIZE) return null;
	return { startIndex, endIndex: baseEndIndex, blocks: blocks.map((block) => block.toJSON()) };
}
