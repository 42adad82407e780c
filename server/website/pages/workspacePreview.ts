import type { WorkspaceFile } from "../../../api/contract/library";
import { type Html, html } from "../html";
import { formatCount } from "./labels";

const MAP_PADDING = 24;

type Cell = WorkspaceFile["cells"][number];

function getViewBox(cells: Cell[]): string {
	const left = Math.min(...cells.map((cell) => cell.x)) - MAP_PADDING;
	const top = Math.min(...cells.map((cell) => cell.y)) - MAP_PADDING;
	const right = Math.max(...cells.map((cell) => cell.x + cell.w)) + MAP_PADDING;
	const bottom = Math.max(...cells.map((cell) => cell.y + cell.h)) + MAP_PADDING;
	return `${left} ${top} ${right - left} ${bottom - top}`;
}

/** Renders a curve between the cells' centres. The cells, drawn later, cover its ends. */
function renderLink(from: Cell, to: Cell): Html {
	const start = { x: from.x + from.w / 2, y: from.y + from.h / 2 };
	const end = { x: to.x + to.w / 2, y: to.y + to.h / 2 };
	const middleY = (start.y + end.y) / 2;
	return html`<path d="M${start.x} ${start.y} C${start.x} ${middleY} ${end.x} ${middleY} ${end.x} ${end.y}"/>`;
}

function renderCell({ x, y, w, h, colour, text }: Cell): Html {
	return html`
		<foreignObject x="${x}" y="${y}" width="${w}" height="${h}">
			<div class="cell" style="--tile: ${colour}">${text}</div>
		</foreignObject>`;
}

/** Renders the map as a picture, followed by its text as a list. */
export function renderWorkspacePreview({ title, cells, links }: WorkspaceFile): Html {
	const cellsById = new Map(cells.map((cell) => [cell.id, cell]));
	const curves = links.map((link) => {
		const from = cellsById.get(link.fromCellId);
		const to = cellsById.get(link.toCellId);
		return from && to && renderLink(from, to);
	});
	const listItems = cells.map(
		(cell) => cell.text && html`<li style="--tile: ${cell.colour}">${cell.text}</li>`,
	);
	return html`
		<div class="preview-heading">
			<h2>The map</h2>
			<p class="secondary">${formatCount(cells.length, "idea")}</p>
		</div>
		<svg class="map" viewBox="${getViewBox(cells)}" role="img" aria-label="Mind map: ${title}">
			${curves}${cells.map(renderCell)}
		</svg>
		<div class="preview-heading"><h2>What it says</h2></div>
		<ol class="words outline">${listItems}</ol>`;
}
