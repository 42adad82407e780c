import { insertDocument } from "@/db/repositories/documents";
import { saveVocabBar } from "@/db/repositories/vocabBars";
import { insertWorksheet } from "@/db/repositories/worksheets";
import { saveWorkspace } from "@/db/repositories/workspaces";
import { getItemDirectory } from "@/shared/data/storagePaths";
import { createBodyColumns, createPlainBody } from "@/shared/text/richText";
import { TILE_COLOURS } from "@/ui/tokens/colours";
import { PROFILE_ID } from "./createFakeStorage";

const COLOURS = Object.values(TILE_COLOURS);

export function seedDocument(
	{ database, createId },
	{ text = "Rock melts.", body = createPlainBody(text), ...columns } = {},
) {
	const document = {
		id: createId(),
		profileId: PROFILE_ID,
		title: "Essay",
		hasCustomTitle: true,
		createdAt: Date.now(),
		updatedAt: Date.now(),
		...createBodyColumns(body),
		...columns,
	};
	insertDocument(database, document);
	return document;
}

/** `tabs` maps each tab's name to its words. */
export function seedVocabBar(
	{ database, createId },
	{ id = createId(), tabs = { Inside: ["magma", "crust"] }, ...columns } = {},
) {
	const tabRows = Object.entries(tabs).map(([name, words], order) => ({
		id: createId(),
		barId: id,
		name,
		words,
		order,
		colour: COLOURS[order % COLOURS.length],
	}));
	const bar = {
		id,
		profileId: PROFILE_ID,
		title: "Volcanoes",
		origin: "user",
		updatedAt: Date.now(),
		tabs: tabRows,
		...columns,
	};
	saveVocabBar(database, bar);
	return bar;
}

/** Lays `cellTexts` out in a grid, and links the first cell to each of the others. */
export function seedWorkspace(
	{ database, createId },
	{ id = createId(), cellTexts = ["Volcanoes", "Causes"], ...columns } = {},
) {
	const columnCount = Math.ceil(Math.sqrt(cellTexts.length / 2));
	const cells = cellTexts.map((text, order) => ({
		id: createId(),
		workspaceId: id,
		kind: "text",
		text,
		colour: COLOURS[order % COLOURS.length],
		order,
		x: (order % columnCount) * 190,
		y: Math.floor(order / columnCount) * 130,
		w: 150,
		h: 56,
		locked: false,
	}));
	const links = cells
		.slice(1)
		.map((cell) => ({ id: createId(), workspaceId: id, fromCellId: cells[0].id, toCellId: cell.id }));
	const workspace = {
		id,
		profileId: PROFILE_ID,
		title: "Essay plan",
		origin: "user",
		updatedAt: Date.now(),
		cells,
		links,
		...columns,
	};
	saveWorkspace(database, workspace);
	return workspace;
}

export async function seedWorksheet(
	{ database, createId, fileStore },
	{ id = createId(), profileId = PROFILE_ID, format = "pdf", bytes = new Uint8Array([1]), ...columns } = {},
) {
	const filePath = `${getItemDirectory(profileId, id)}/original.${format}`;
	await fileStore.writeBytes(filePath, bytes);
	const worksheet = {
		id,
		profileId,
		title: "Plate boundaries",
		filePath,
		format,
		pageCount: format === "pdf" ? 1 : null,
		updatedAt: Date.now(),
		...columns,
	};
	insertWorksheet(database, worksheet);
	return worksheet;
}
