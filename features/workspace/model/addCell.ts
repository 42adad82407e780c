import type { Point } from "@/shared/workspace/model/geometry";
import { TILE_COLOURS } from "@/ui/tokens/colours";
import { getNaturalSize } from "./cellSize";
import { findCell, listNeighbours, type MapCell, type MindMap } from "./mindMap";
import { createCentredFrame, findChildFrame, findNearestFreeFrame } from "./placement";

export type CellContent = Pick<MapCell, "kind"> &
	Partial<Pick<MapCell, "text" | "imagePath" | "imageAspectRatio" | "voiceNoteId">>;

interface CellInsertion {
	cellId: string;
	linkId: string;
	content: CellContent;
	parentCellId: string | null;
	/** A cell without a parent goes in the free space nearest to this point. */
	fallbackCentre: Point;
}

const { lime, orange, blue, green, purple, pink, yellow } = TILE_COLOURS;
const BRANCH_COLOURS = [orange, blue, green, purple, pink, yellow];

/** The first cell is lime, each new branch takes the next colour, and deeper cells inherit their parent's. */
function chooseColour(map: MindMap, parent: MapCell | undefined): string {
	if (map.cells.length === 0) return lime;
	if (parent && map.links.some((link) => link.toCellId === parent.id)) return parent.colour;
	const branchIndex = parent ? listNeighbours(map, parent.id).length : map.cells.length - 1;
	return BRANCH_COLOURS[branchIndex % BRANCH_COLOURS.length] ?? lime;
}

/** Adds a cell in free space, linked to its parent if it has one. */
export function addCell(
	map: MindMap,
	{ cellId, linkId, content, parentCellId, fallbackCentre }: CellInsertion,
): MindMap {
	const fullContent = { text: null, imagePath: null, imageAspectRatio: null, voiceNoteId: null, ...content };
	const size = getNaturalSize(fullContent);
	const parent = findCell(map, parentCellId);
	const frame = parent
		? findChildFrame(size, parent, listNeighbours(map, parent.id), map.cells)
		: findNearestFreeFrame(createCentredFrame(fallbackCentre, size), map.cells);
	const order = (map.cells.at(-1)?.order ?? -1) + 1;
	const cell = {
		...fullContent,
		...frame,
		id: cellId,
		colour: chooseColour(map, parent),
		order,
		locked: false,
	};
	return {
		cells: [...map.cells, cell],
		links: parent ? [...map.links, { id: linkId, fromCellId: parent.id, toCellId: cellId }] : map.links,
	};
}
