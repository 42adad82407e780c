import type { TextRange } from "@/shared/text/words";
import { isSameRow } from "../model/bounds";

export function uniteRects(rects: DOMRect[]): DOMRect {
	const left = Math.min(...rects.map((rect) => rect.left));
	const top = Math.min(...rects.map((rect) => rect.top));
	const right = Math.max(...rects.map((rect) => rect.right));
	const bottom = Math.max(...rects.map((rect) => rect.bottom));
	return new DOMRect(left, top, right - left, bottom - top);
}

/** Returns one viewport rectangle for each line that a range of `element.textContent` covers. */
export function getTextRects(element: Element, { start, end }: TextRange): DOMRect[] {
	const lineRects: DOMRect[] = [];
	const walker = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
	const range = document.createRange();
	for (let offset = 0; offset < end && walker.nextNode(); offset += (walker.currentNode as Text).length) {
		const node = walker.currentNode as Text;
		if (offset + node.length <= start || node.data.trim() === "") continue;
		range.setStart(node, Math.max(0, start - offset));
		range.setEnd(node, Math.min(node.length, end - offset));
		for (const rect of range.getClientRects()) {
			const previous = lineRects.at(-1);
			if (previous && isSameRow(previous, rect)) lineRects.splice(-1, 1, uniteRects([previous, rect]));
			else lineRects.push(rect);
		}
	}
	return lineRects;
}
