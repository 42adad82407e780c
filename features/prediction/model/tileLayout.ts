import { WORD_GRID_GAP } from "@/ui/molecules/wordLayout";

const TWO_COLUMN_MIN_WIDTH = 286;
const THREE_COLUMN_MIN_WIDTH = 500;

/** The space that the tiles are seen through. */
export interface Viewport {
	width: number;
	height: number;
}

export interface TileLayout<Tile> {
	/** True when the viewport has room for only one row, which then scrolls sideways. */
	isSingleRow: boolean;
	rows: Tile[][];
	/** The number of tiles that can be read without scrolling. */
	visibleCount: number;
}

function getColumnCount(width: number): number {
	if (width >= THREE_COLUMN_MIN_WIDTH) return 3;
	return width >= TWO_COLUMN_MIN_WIDTH ? 2 : 1;
}

/** Splits tiles into rows, in order. Only a row whose words are too long for it drops a column. */
function wrapTiles<Tile extends { minWidth: number }>(
	tiles: Tile[],
	width: number,
	columnCount: number,
): Tile[][] {
	const rows: Tile[][] = [];
	for (const tile of tiles) {
		const row = rows.at(-1);
		const usedWidth = row?.reduce((total, { minWidth }) => total + minWidth + WORD_GRID_GAP, 0) ?? 0;
		if (row && row.length < columnCount && usedWidth + tile.minWidth <= width) row.push(tile);
		else rows.push([tile]);
	}
	return rows;
}

export function layOutTiles<Tile extends { minWidth: number }>(
	tiles: Tile[],
	{ width, height }: Viewport,
	tileHeight: number,
): TileLayout<Tile> {
	const visibleRowCount = Math.max(1, Math.round(height / (tileHeight + WORD_GRID_GAP)));
	const isSingleRow = visibleRowCount === 1;
	const wrappedRows = wrapTiles(tiles, width, isSingleRow ? tiles.length : getColumnCount(width));
	return {
		isSingleRow,
		rows: isSingleRow ? [tiles] : wrappedRows,
		visibleCount: wrappedRows.slice(0, visibleRowCount).flat().length,
	};
}
