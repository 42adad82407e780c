import { type BoxFrame, moveBox } from "@/shared/pdf/answers";
import type { PageContent } from "./pageContent";

// In points.
const PAGE_MARGIN = 42;
const GAP = 4;
const MIN_WIDTH = 110;
const MIN_HEIGHT = 22;
const MAX_HEIGHT = 96;
const MAX_SNAP_DISTANCE = 260;

/**
 * Sizes a new answer box around a tapped point, given in points. Below a question, the box lines up with it.
 * It reaches the right margin and stops above the next text.
 */
export function placeBox(page: PageContent, x: number, y: number): BoxFrame {
	const allBounds = page.paragraphs.map(({ bounds }) => bounds);
	const hasTextToLeft = allBounds.some((bounds) => bounds.top <= y && y <= bounds.bottom && bounds.left < x);
	const [question] = allBounds
		.filter((bounds) => bounds.bottom <= y && bounds.left <= x && x - bounds.left < MAX_SNAP_DISTANCE)
		.sort((first, second) => second.bottom - first.bottom);
	const left = question && !hasTextToLeft ? question.left : x - GAP;
	const top = Math.max(y - MIN_HEIGHT / 2, (question?.bottom ?? 0) + GAP / 2);
	const nextTops = allBounds
		.filter((bounds) => bounds.top > y && bounds.right > left)
		.map(({ top }) => top - GAP);
	const bottom = Math.min(top + MAX_HEIGHT, page.height - PAGE_MARGIN, ...nextTops);
	const frame = {
		x: left / page.width,
		y: top / page.height,
		w: Math.min(1, Math.max(MIN_WIDTH, page.width - PAGE_MARGIN - left) / page.width),
		h: Math.min(1, Math.max(MIN_HEIGHT, bottom - top) / page.height),
	};
	return moveBox(frame, 0, 0);
}
