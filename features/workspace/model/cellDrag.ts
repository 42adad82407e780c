import { clampNumber } from "@/shared/math/clampNumber";
import { type Frame, getCentre, type Point } from "@/shared/workspace/model/geometry";
import { projectFrame, unprojectPoint, type Viewport } from "@/shared/workspace/model/viewport";
import { MIN_TARGET_SIZE } from "@/ui/tokens/layout";
import { MAX_CELL_SIDE, MIN_CELL_SIZE } from "./cellSize";
import type { MapCell } from "./mindMap";
import { clampToCanvas } from "./placement";

export type DragKind = "move" | "resize";

/** What the UI thread knows about a cell. */
type CellLayout = Frame & Pick<MapCell, "id" | "locked" | "order">;
export type CellLayouts = Record<string, CellLayout>;

export interface CellDrag {
	kind: DragKind;
	startLayout: CellLayout;
	/** In screen points. */
	startPoint: Point;
}

/** The resize handle's centre lies this many screen points beyond the cell's bottom-right corner. */
export const RESIZE_HANDLE_OFFSET = 3;

export function createCellLayouts(cells: readonly MapCell[]): CellLayouts {
	return Object.fromEntries(
		cells.map(({ id, x, y, w, h, locked, order }) => [id, { id, x, y, w, h, locked, order }]),
	);
}

function isOnResizeHandle(point: Point, screenFrame: Frame): boolean {
	"worklet";
	const centre = getCentre(screenFrame);
	const distanceX = Math.abs(point.x - screenFrame.x - screenFrame.w - RESIZE_HANDLE_OFFSET);
	const distanceY = Math.abs(point.y - screenFrame.y - screenFrame.h - RESIZE_HANDLE_OFFSET);
	// Zoomed out, the handle's target would otherwise cover the whole cell.
	const isPastCentre = point.x > centre.x && point.y > centre.y;
	return isPastCentre && Math.max(distanceX, distanceY) <= MIN_TARGET_SIZE / 2;
}

/** Hit-tests a touch at `startPoint`: the selected cell's resize handle, then the topmost cell. Null means empty canvas. */
export function findCellDrag(
	layouts: CellLayouts,
	selectedCellId: string | null,
	startPoint: Point,
	viewport: Viewport,
): CellDrag | null {
	"worklet";
	const selectedLayout = selectedCellId === null ? undefined : layouts[selectedCellId];
	if (
		selectedLayout?.locked === false &&
		isOnResizeHandle(startPoint, projectFrame(selectedLayout, viewport))
	)
		return { kind: "resize", startLayout: selectedLayout, startPoint };
	const { x, y } = unprojectPoint(startPoint, viewport);
	const hits = Object.values(layouts)
		.filter((cell) => x >= cell.x && x <= cell.x + cell.w && y >= cell.y && y <= cell.y + cell.h)
		.sort((first, second) => second.order - first.order);
	const startLayout = hits[0];
	return startLayout ? { kind: "move", startLayout, startPoint } : null;
}

/** Applies a drag's total `offset`, in canvas points, to the frame that it started from. */
export function applyDragOffset({ x, y, w, h }: Frame, kind: DragKind, offset: Point): Frame {
	"worklet";
	if (kind === "move") return clampToCanvas({ x: x + offset.x, y: y + offset.y, w, h });
	return clampToCanvas({
		x,
		y,
		w: clampNumber(w + offset.x, MIN_CELL_SIZE.w, MAX_CELL_SIDE),
		h: clampNumber(h + offset.y, MIN_CELL_SIZE.h, MAX_CELL_SIDE),
	});
}
