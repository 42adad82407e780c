import { insertDocument } from "@/db/repositories/documents";
import { saveVocabBar } from "@/db/repositories/vocabBars";
import { insertWorksheet } from "@/db/repositories/worksheets";
import { saveWorkspace } from "@/db/repositories/workspaces";
import type { Document } from "@/db/schema/documents";
import type { VocabBar } from "@/db/schema/vocabBars";
import type { Worksheet } from "@/db/schema/worksheets";
import type { Workspace } from "@/db/schema/workspaces";
import { getItemDirectory } from "@/shared/data/storagePaths";
import { createBodyColumns, createPlainBody } from "@/shared/text/richText";
import { TILE_COLOURS } from "@/ui/tokens/colours";
import { type FakeStorage, PROFILE_ID } from "./createFakeStorage";

const COLOURS = Object.values(TILE_COLOURS);
const USER_ORIGIN = { origin: "user", libraryItemId: null, libraryItemVersion: null } as const;

function getTileColour(order: number): string {
	return COLOURS[order % COLOURS.length] ?? TILE_COLOURS.blue;
}

export function seedDocument(
	{ database, createId }: FakeStorage,
	{
		text = "Rock melts.",
		body = createPlainBody(text),
		...columns
	}: Partial<Document & { text: string }> = {},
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
	{ database, createId }: FakeStorage,
	{
		id = createId(),
		tabs = { Inside: ["magma", "crust"] },
		...columns
	}: Partial<VocabBar & { tabs: Record<string, string[]> }> = {},
) {
	const tabRows = Object.entries(tabs).map(([name, words], order) => ({
		id: createId(),
		barId: id,
		name,
		words,
		order,
		colour: getTileColour(order),
	}));
	const bar = {
		id,
		profileId: PROFILE_ID,
		title: "Volcanoes",
		...USER_ORIGIN,
		subject: null,
		ageBand: null,
		updatedAt: Date.now(),
		tabs: tabRows,
		...columns,
	};
	saveVocabBar(database, bar);
	return bar;
}

/** Lays `cellTexts` out in a grid, and links the first cell to each of the others. */
export function seedWorkspace(
	{ database, createId }: FakeStorage,
	{
		id = createId(),
		cellTexts = ["Volcanoes", "Causes"],
		...columns
	}: Partial<Workspace & { cellTexts: string[] }> = {},
) {
	const columnCount = Math.ceil(Math.sqrt(cellTexts.length / 2));
	const cells = cellTexts.map((text, order) => ({
		id: createId(),
		workspaceId: id,
		kind: "text" as const,
		text,
		imagePath: null,
		imageAspectRatio: null,
		voiceNoteId: null,
		colour: getTileColour(order),
		order,
		x: (order % columnCount) * 190,
		y: Math.floor(order / columnCount) * 130,
		w: 150,
		h: 56,
		locked: false,
	}));
	const [fromCellId = "", ...toCellIds] = cells.map((cell) => cell.id);
	const links = toCellIds.map((toCellId) => ({ id: createId(), workspaceId: id, fromCellId, toCellId }));
	const workspace = {
		id,
		profileId: PROFILE_ID,
		title: "Essay plan",
		...USER_ORIGIN,
		updatedAt: Date.now(),
		cells,
		links,
		...columns,
	};
	saveWorkspace(database, workspace);
	return workspace;
}

export async function seedWorksheet(
	{ database, createId, fileStore }: FakeStorage,
	{
		id = createId(),
		profileId = PROFILE_ID,
		format = "pdf",
		bytes = new Uint8Array([1]),
		...columns
	}: Partial<Worksheet & { bytes: Uint8Array }> = {},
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
