import type { Node } from "@tiptap/pm/model";
import type { EditorState } from "@tiptap/pm/state";
import type { CaretContext } from "@/shared/text/TextTarget";
import { countWords } from "@/shared/text/words";

/** ProseMirror positions. */
export interface PositionRange {
	from: number;
	to: number;
}

const CONTEXT_BEFORE_LENGTH = 400;
const CONTEXT_AFTER_LENGTH = 80;
const MAX_TOKEN_LENGTH = 80;

function getLeafText(leaf: Node): string {
	return leaf.type.name === "hardBreak" ? "\n" : " ";
}

/** Separates blocks with "\n". Positions outside `node` are clamped. */
export function getTextBetween(node: Node, from: number, to: number): string {
	return node.textBetween(Math.max(0, from), Math.min(to, node.content.size), "\n", getLeafText);
}

/** Returns one character per position of a paragraph or heading. */
function getBlockText(block: Node): string {
	return getTextBetween(block, 0, block.content.size);
}

/** Lists the paragraphs and headings that touch `range`. `start` is the position of the first character. */
export function listTextBlocks(doc: Node, range: PositionRange): { text: string; start: number }[] {
	const blocks: { text: string; start: number }[] = [];
	doc.nodesBetween(range.from, range.to, (node, position) => {
		if (node.isTextblock) blocks.push({ text: getBlockText(node), start: position + 1 });
		return !node.isTextblock;
	});
	return blocks;
}

/** Returns the run of non-whitespace characters that ends at `position`. */
export function getTokenBefore(doc: Node, position: number): string {
	const { parent, parentOffset } = doc.resolve(position);
	if (!parent.isTextblock) return "";
	return (
		getTextBetween(parent, parentOffset - MAX_TOKEN_LENGTH, parentOffset)
			.split(/\s/)
			.at(-1) ?? ""
	);
}

/** Returns the run of non-whitespace characters that starts at `position`. */
export function getTokenAfter(doc: Node, position: number): string {
	const { parent, parentOffset } = doc.resolve(position);
	if (!parent.isTextblock) return "";
	return getTextBetween(parent, parentOffset, parentOffset + MAX_TOKEN_LENGTH).split(/\s/)[0] ?? "";
}

export function getCaretContext({ doc, selection }: EditorState): CaretContext {
	return {
		textBefore: getTextBetween(doc, selection.from - CONTEXT_BEFORE_LENGTH, selection.from),
		textAfter: getTextBetween(doc, selection.to, selection.to + CONTEXT_AFTER_LENGTH),
		hasSelection: !selection.empty,
	};
}

// Nodes are immutable, so a keystroke recounts only the block that it changed.
const wordCountsByNode = new WeakMap<Node, number>();

export function countNodeWords(node: Node): number {
	const wordCount =
		wordCountsByNode.get(node) ??
		(node.isTextblock
			? countWords(getBlockText(node))
			: node.children.reduce((sum, child) => sum + countNodeWords(child), 0));
	wordCountsByNode.set(node, wordCount);
	return wordCount;
}
