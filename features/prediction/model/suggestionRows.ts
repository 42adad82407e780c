import { WORD_GRID_GAP } from "@/ui/molecules/wordLayout";

const MIN_COLUMN_WIDTH = 140;
const THREE_COLUMN_MIN_WIDTH = 500;

function getColumnCount(gridWidth: number): number {
	if (gridWidth >= THREE_COLUMN_MIN_WIDTH) return 3;
	return gridWidth >= 2 * MIN_COLUMN_WIDTH + WORD_GRID_GAP ? 2 : 1;
}

/** Splits tiles into rows, in order. Only a row whose words are too long for it drops a column. */
export function arrangeRows<Tile extends { minWidth: number }>(tiles: Tile[], gridWidth: number): Tile[][] {
	const rows: Tile[][] = [];
	for (const tile of tiles) {
		const row = rows.at(-1);
		const usedWidth = row?.reduce((total, { minWidth }) => total + minWidth + WORD_GRID_GAP, 0) ?? 0;
		if (row && row.length < getColumnCount(gridWidth) && usedWidth + tile.minWidth <= gridWidth)
			row.push(tile);
		else rows.push([tile]);
	}
	return rows;
}
