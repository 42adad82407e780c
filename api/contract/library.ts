import { z } from "zod";

export const VOCAB_BAR_LIMITS = {
	titleLength: 60,
	tabNameLength: 30,
	entryLength: 40,
	entriesPerTab: 60,
	tabCount: 12,
} as const;

export const LIBRARY_ITEM_TYPES = ["vocabbar", "workspace"] as const;
export const AGE_BANDS = ["11-14", "14-16", "16-18", "adult"] as const;
export const SUBJECTS = [
	"Writing",
	"English",
	"Science",
	"Geography",
	"History",
	"Maths",
	"Citizenship",
	"Religion and ethics",
	"Health",
	"Computing",
	"Art",
	"Sport",
	"Work and life",
] as const;

/** The default and the maximum `limit` of GET /library. */
export const LIBRARY_PAGE_SIZE = 200;
export const MAX_LIBRARY_QUERY_LENGTH = 100;
/** Followed by an item's ID, this opens the item in the app. */
export const LIBRARY_LINK_PREFIX = "penlight://library/";

const vocabBarTitleSchema = z.string().trim().min(1).max(VOCAB_BAR_LIMITS.titleLength);
const vocabTabNameSchema = z.string().trim().min(1).max(VOCAB_BAR_LIMITS.tabNameLength);
const vocabEntrySchema = z.string().trim().min(1).max(VOCAB_BAR_LIMITS.entryLength);

export const libraryItemIdSchema = z.string().regex(/^[a-z0-9-]{1,80}$/);
const colourSchema = z.string().regex(/^#[0-9A-Fa-f]{6}$/);

const itemMetadataSchema = z.object({
	id: libraryItemIdSchema,
	type: z.enum(LIBRARY_ITEM_TYPES),
	title: vocabBarTitleSchema,
	/** Any string, so that an installed app accepts a subject that the catalogue gains later. */
	subject: z.string().min(1).max(40),
	ageBand: z.enum(AGE_BANDS),
	version: z.int().positive(),
	description: z.string().max(300),
	/** A MaterialCommunityIcons name. */
	icon: z.string().regex(/^[a-z0-9-]{1,60}$/),
	colour: colourSchema,
});

/** `fileUrl` is a path on the server that listed the item. */
export const libraryItemSchema = itemMetadataSchema.extend({ fileUrl: z.string().startsWith("/files/") });

const vocabBarFileSchema = itemMetadataSchema.extend({
	type: z.literal("vocabbar"),
	tabs: z
		.array(
			z.object({
				name: vocabTabNameSchema,
				colour: colourSchema,
				words: z.array(vocabEntrySchema).max(VOCAB_BAR_LIMITS.entriesPerTab),
			}),
		)
		.min(1)
		.max(VOCAB_BAR_LIMITS.tabCount),
});

const cellSchema = z.object({
	id: z.string().min(1).max(80),
	text: z.string().max(500),
	colour: colourSchema,
	x: z.number(),
	y: z.number(),
	w: z.number().positive(),
	h: z.number().positive(),
	locked: z.boolean(),
});

const workspaceFileSchema = itemMetadataSchema
	.extend({
		type: z.literal("workspace"),
		/** Text cells, in outline order. */
		cells: z.array(cellSchema).min(1).max(200),
		links: z.array(z.object({ fromCellId: z.string(), toCellId: z.string() })).max(400),
	})
	.refine(({ cells, links }) => {
		const cellIds = new Set(cells.map((cell) => cell.id));
		return (
			cellIds.size === cells.length &&
			links.every((link) => cellIds.has(link.fromCellId) && cellIds.has(link.toCellId))
		);
	}, "cell IDs must be unique, and each link must join two of them");

/** An item's content: the format of the catalogue's files and of the response at `fileUrl`. */
export const libraryFileSchema = z.discriminatedUnion("type", [vocabBarFileSchema, workspaceFileSchema]);

/** Treats an empty query parameter, as in `?type=&subject=`, as absent. */
function omitEmptyValue(value: unknown): unknown {
	return value === "" ? undefined : value;
}

export const libraryQuerySchema = z.object({
	type: z.preprocess(omitEmptyValue, z.enum(LIBRARY_ITEM_TYPES).optional()),
	subject: z.preprocess(omitEmptyValue, z.string().trim().max(40).optional()),
	ageBand: z.preprocess(omitEmptyValue, z.enum(AGE_BANDS).optional()),
	q: z.string().trim().max(MAX_LIBRARY_QUERY_LENGTH).optional(),
	limit: z.preprocess(omitEmptyValue, z.coerce.number().int().min(1).max(LIBRARY_PAGE_SIZE).optional()),
	offset: z.preprocess(omitEmptyValue, z.coerce.number().int().min(0).optional()),
});

export function getLibraryFileUrl(itemId: string): string {
	return `/files/${encodeURIComponent(itemId)}.json`;
}

/** Returns the path of an item's page on the library's website. */
export function getLibraryPagePath(itemId: string): string {
	return `/items/${encodeURIComponent(itemId)}`;
}

export type AgeBand = (typeof AGE_BANDS)[number];
export type LibraryItemType = (typeof LIBRARY_ITEM_TYPES)[number];
export type LibraryItem = z.infer<typeof libraryItemSchema>;
export type LibraryFile = z.infer<typeof libraryFileSchema>;
export type VocabBarFile = z.infer<typeof vocabBarFileSchema>;
export type WorkspaceFile = z.infer<typeof workspaceFileSchema>;
export type LibraryQuery = Partial<z.infer<typeof libraryQuerySchema>>;
