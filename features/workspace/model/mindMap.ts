import type { Cell, Link } from "@/db/schema/workspaces";
import { type Frame, getCentre } from "@/shared/workspace/model/geometry";
import { ensureContentFits, getNaturalSize } from "./cellSize";
import { clampToCanvas, createCentredFrame, findNearestFreeFrame, isFrameFree } from "./placement";

export type MapCell = Omit<Cell, "workspaceId">;
/** Points from a parent to its child. */
export type MapLink = Omit<Link, "workspaceId">;

/** Immutable. An edit keeps the identity of every cell that it does not change, and a refused edit returns its input. */
export interface MindMap {
	/** Sorted by `order`. */
	cells: readonly MapCell[];
	links: readonly MapLink[];
}

export const MAX_CELL_TEXT_LENGTH = 500;

export function findCell(map: MindMap, cellId: string | null): MapCell | undefined {
	return map.cells.find((cell) => cell.id === cellId);
}

function hasEndpoint(link: MapLink, cellId: string | null): boolean {
	return link.fromCellId === cellId || link.toCellId === cellId;
}

export function listNeighbours(map: MindMap, cellId: string): MapCell[] {
	const linkedIds = new Set(
		map.links.filter((link) => hasEndpoint(link, cellId)).flatMap((link) => [link.fromCellId, link.toCellId]),
	);
	return map.cells.filter((cell) => cell.id !== cellId && linkedIds.has(cell.id));
}

export function updateCell(map: MindMap, cellId: string, changes: Partial<MapCell>): MindMap {
	const cell = findCell(map, cellId);
	const changedKeys = Object.keys(changes) as (keyof MapCell)[];
	if (!cell || changedKeys.every((key) => cell[key] === changes[key])) return map;
	return { ...map, cells: map.cells.map((other) => (other === cell ? { ...cell, ...changes } : other)) };
}

/** Moves or resizes an unlocked cell. It never becomes too small for its content. */
export function setCellFrame(map: MindMap, cellId: string, frame: Frame): MindMap {
	const cell = findCell(map, cellId);
	if (!cell || cell.locked) return map;
	const isResized = frame.w !== cell.w || frame.h !== cell.h;
	return updateCell(
		map,
		cellId,
		clampToCanvas(isResized ? { ...frame, ...ensureContentFits(cell, frame) } : frame),
	);
}

/** Resizes the cell around its centre to suit `text`. An unlocked cell that would grow into another moves aside. */
export function setCellText(map: MindMap, cellId: string, text: string): MindMap {
	const cell = findCell(map, cellId);
	if (!cell || (cell.text ?? "") === text) return map;
	const naturalSize = getNaturalSize(cell);
	const hasNaturalSize = cell.w === naturalSize.w && cell.h === naturalSize.h;
	const size = hasNaturalSize
		? getNaturalSize({ ...cell, text })
		: ensureContentFits({ ...cell, text }, cell);
	const frame = createCentredFrame(getCentre(cell), size);
	const obstacles = map.cells.filter((other) => other !== cell);
	const canMove = !cell.locked && isFrameFree(cell, obstacles);
	return updateCell(map, cellId, { text, ...(canMove ? findNearestFreeFrame(frame, obstacles) : frame) });
}

/** Removes an unlocked cell and its links. */
export function removeCell(map: MindMap, cellId: string): MindMap {
	const cell = findCell(map, cellId);
	if (!cell || cell.locked) return map;
	return {
		cells: map.cells.filter((other) => other !== cell),
		links: map.links.filter((link) => !hasEndpoint(link, cellId)),
	};
}

/** Removes the link between two cells, in either direction. */
export function removeLink(map: MindMap, firstCellId: string, secondCellId: string | null): MindMap {
	const links = map.links.filter(
		(link) => !(hasEndpoint(link, firstCellId) && hasEndpoint(link, secondCellId)),
	);
	return links.length === map.links.length ? map : { ...map, links };
}

/** Unlinks two linked cells, or links them. An unlinked cell joins a branch as a child, whichever end was chosen first. */
export function toggleLink(map: MindMap, link: MapLink): MindMap {
	const { fromCellId, toCellId } = link;
	if (fromCellId === toCellId) return map;
	const unlinkedMap = removeLink(map, fromCellId, toCellId);
	if (unlinkedMap !== map) return unlinkedMap;
	const isReversed = listNeighbours(map, fromCellId).length === 0 && listNeighbours(map, toCellId).length > 0;
	return {
		...map,
		links: [...map.links, isReversed ? { ...link, fromCellId: toCellId, toCellId: fromCellId } : link],
	};
}
