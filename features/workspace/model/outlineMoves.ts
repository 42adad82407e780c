import { type MindMap, removeLink } from "./mindMap";
import { buildOutline, type OutlineRow } from "./outline";

export type OutlineMove = "up" | "down" | "outdent" | "indent";

interface Destination {
	parentCellId: string | null;
	/** Fractional, so that it sorts between two existing cells. */
	order: number;
}

/** Returns where `move` would put `row`, or undefined when the move is impossible. */
export function findDestination(
	rows: readonly OutlineRow[],
	row: OutlineRow,
	move: OutlineMove,
): Destination | undefined {
	const { parentCellId } = row;
	const siblings = rows.filter((other) => other.parentCellId === parentCellId);
	const previous = siblings[siblings.indexOf(row) - 1];
	const next = siblings[siblings.indexOf(row) + 1];
	const parent = rows.find((other) => other.cell.id === parentCellId);
	switch (move) {
		case "up":
			return previous && { parentCellId, order: previous.cell.order - 0.5 };
		case "down":
			return next && { parentCellId, order: next.cell.order + 0.5 };
		case "outdent":
			return parent && { parentCellId: parent.parentCellId, order: parent.cell.order + 0.5 };
		case "indent":
			return previous && { parentCellId: previous.cell.id, order: Number.MAX_SAFE_INTEGER };
	}
}

/** Reorders or relinks a cell, with its branch. Positions on the canvas do not change. */
export function moveInOutline(map: MindMap, cellId: string, move: OutlineMove, linkId: string): MindMap {
	const rows = buildOutline(map);
	const row = rows.find(({ cell }) => cell.id === cellId);
	const destination = row && findDestination(rows, row, move);
	if (!row || !destination) return map;
	const cells = map.cells
		.map((cell) => (cell.id === cellId ? { ...cell, order: destination.order } : cell))
		.sort((first, second) => first.order - second.order)
		.map((cell, order) => (cell.order === order ? cell : { ...cell, order }));
	const { parentCellId } = destination;
	if (parentCellId === row.parentCellId) return { ...map, cells };
	const { links } = removeLink(removeLink(map, cellId, row.parentCellId), cellId, parentCellId);
	if (parentCellId === null) return { cells, links };
	return { cells, links: [...links, { id: linkId, fromCellId: parentCellId, toCellId: cellId }] };
}
