import type { RichTextNode } from "@/db/schema/richText";
import type { ListPosition } from "./ListCounter";
import type { ParagraphFormat } from "./paragraphFormat";

export interface FlatBlock extends Pick<ParagraphFormat, "listPosition" | "continuedLevel"> {
	node: RichTextNode;
}

interface OpenList {
	items: RichTextNode[];
	lastPosition: ListPosition;
	lastItemContent: RichTextNode[];
}

function isNextItem(previous: ListPosition, current: ListPosition): boolean {
	return (
		previous.listId === current.listId &&
		previous.type === current.type &&
		previous.number + 1 === current.number
	);
}

function createListNode({ type, number }: ListPosition, items: RichTextNode[]): RichTextNode {
	if (type === "bullet") return { type: "bulletList", content: items };
	return { type: "orderedList", attrs: { start: number, type: type === "1" ? null : type }, content: items };
}

/** Builds nested lists from Word's flat paragraphs. An interrupted list resumes as a new list with its own `start`. */
export function nestLists(flatBlocks: FlatBlock[]): RichTextNode[] {
	const blocks: RichTextNode[] = [];
	let openLists: OpenList[] = [];
	const getContainer = (): RichTextNode[] => openLists.at(-1)?.lastItemContent ?? blocks;

	function appendItem(node: RichTextNode, position: ListPosition): void {
		const sibling = openLists.at(-1)?.lastPosition.level === position.level ? openLists.pop() : undefined;
		const items = sibling && isNextItem(sibling.lastPosition, position) ? sibling.items : [];
		if (items.length === 0) getContainer().push(createListNode(position, items));
		const lastItemContent = [node];
		items.push({ type: "listItem", content: lastItemContent });
		openLists.push({ items, lastPosition: position, lastItemContent });
	}

	for (const { node, listPosition, continuedLevel } of flatBlocks) {
		const level = listPosition?.level ?? continuedLevel;
		openLists = openLists.filter((list) => level !== undefined && list.lastPosition.level <= level);
		if (listPosition) appendItem(node, listPosition);
		else getContainer().push(node);
	}
	return blocks;
}
