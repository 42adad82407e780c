import type {
	StructTreeContent,
	StructTreeNode,
	TextContent,
	TextItem,
} from "pdfjs-dist/types/src/display/api";
import type { TextRun } from "./pageContent";

const BLOCK_ROLE_PATTERN = /^(P|H\d?|Title|LI|TD|TH|Caption|TOCI|BlockQuote)$/;
const HEADING_ROLE_PATTERN = /^(H\d?|Title)$/;
// Control characters, and the private-use code points of symbol fonts, which no voice or other font knows.
const UNREADABLE_PATTERN = /[\p{Cc}\p{Co}]/gu;

type Ancestors = Pick<TextRun, "block" | "figure">;
type ContentTag = Ancestors & { order: number };

/** Maps each marked-content ID to its ancestors and its index in the logical reading order. */
function indexStructTree(root: StructTreeNode | null): Map<string, ContentTag> {
	const tags = new Map<string, ContentTag>();
	function visitNode(node: StructTreeNode | StructTreeContent, { block, figure }: Ancestors): void {
		if (!("role" in node)) {
			tags.set(node.id, { order: tags.size, block, figure });
			return;
		}
		const ancestors = {
			block: BLOCK_ROLE_PATTERN.test(node.role) ? { isHeading: HEADING_ROLE_PATTERN.test(node.role) } : block,
			figure: node.role === "Figure" || node.role === "Formula" ? node : figure,
		};
		for (const child of node.children) visitNode(child, ancestors);
	}
	if (root) visitNode(root, {});
	return tags;
}

type ConvertPoint = (x: number, y: number) => number[];

function measureItem(
	{ transform, width, height, dir }: TextItem,
	convertPoint: ConvertPoint,
): Pick<TextRun, "x" | "y" | "angle" | "width" | "fontSize"> {
	const [advanceX, advanceY, riseX, riseY, originX, originY] = transform;
	const [startX = 0, startY = 0] = convertPoint(originX, originY);
	const [endX = 0, endY = 0] = convertPoint(originX + advanceX, originY + advanceY);
	const isVertical = dir === "ttb";
	const angle = Math.atan2(endY - startY, endX - startX) + (isVertical ? Math.PI / 2 : 0);
	return {
		x: startX * Math.cos(angle) + startY * Math.sin(angle),
		y: startY * Math.cos(angle) - startX * Math.sin(angle),
		angle,
		width: isVertical ? height : width,
		fontSize: Math.hypot(riseX, riseY),
	};
}

/**
 * Converts pdf.js text items to runs: tagged runs in structure order, then the others in drawing order.
 * `convertPoint` maps PDF user space to the displayed page.
 */
export function collectTextRuns(
	{ items, styles }: Pick<TextContent, "items" | "styles">,
	structTree: StructTreeNode | null,
	convertPoint: ConvertPoint,
): TextRun[] {
	const tags = indexStructTree(structTree);
	const openTags: (ContentTag | undefined)[] = [];
	const entries: { order: number; run: TextRun }[] = [];
	let hasPendingSpace = false;
	for (const item of items) {
		if ("type" in item) {
			if (item.type === "endMarkedContent") openTags.pop();
			else openTags.push(tags.get(item.id) ?? openTags.at(-1));
			continue;
		}
		const text = item.str.replace(UNREADABLE_PATTERN, " ");
		if (text.trim() !== "") {
			const tag = openTags.at(-1);
			const run = {
				...measureItem(item, convertPoint),
				text: text.trim(),
				fontFamily: styles[item.fontName]?.fontFamily ?? "sans-serif",
				hasSpaceBefore: hasPendingSpace || text.startsWith(" "),
				block: tag?.block,
				figure: tag?.figure,
			};
			entries.push({ order: tag?.order ?? tags.size, run });
		}
		if (text !== "") hasPendingSpace = text.endsWith(" ");
	}
	return entries.sort((first, second) => first.order - second.order).map(({ run }) => run);
}

export function joinRuns(runs: TextRun[]): string {
	return runs.map((run, index) => (index > 0 && run.hasSpaceBefore ? ` ${run.text}` : run.text)).join("");
}

/** The stretch of the baseline that `runs` cover together. */
export function getExtent(runs: TextRun[]): Pick<TextRun, "x" | "width"> {
	const x = Math.min(...runs.map((run) => run.x));
	return { x, width: Math.max(...runs.map((run) => run.x + run.width)) - x };
}
