import { z } from "zod";
import type { BackupKey } from "@/api/contract/backup";
import { documents } from "@/db/schema/documents";
import { pictures, voiceNotes } from "@/db/schema/media";
import { RICH_TEXT_MARK_TYPES, RICH_TEXT_NODE_TYPES, type RichTextNode } from "@/db/schema/richText";
import { vocabBars } from "@/db/schema/vocabBars";
import { worksheets } from "@/db/schema/worksheets";
import { cells } from "@/db/schema/workspaces";
import { writingEvents } from "@/db/schema/writingEvents";

export const FORMAT_VERSION = 1;
export const EVENTS_PER_CHUNK = 500;

const idSchema = z.string().min(1);
/** An ID with an optional extension. It has no separator, so it cannot leave the item's directory. */
const attachmentNameSchema = z.string().regex(/^[\w-]+(\.\w+)?$/);

const richTextNodeSchema = z.object({
	type: z.enum(RICH_TEXT_NODE_TYPES),
	attrs: z.object({ pictureId: idSchema.nullish(), voiceNoteId: idSchema.nullish() }).optional(),
	marks: z.array(z.object({ type: z.enum(RICH_TEXT_MARK_TYPES) })).optional(),
	text: z.string().optional(),
	get content(): z.ZodOptional<z.ZodArray<z.ZodType>> {
		return z.array(richTextNodeSchema).optional();
	},
});

/** Validates without copying, so the body keeps every attribute and its key order. */
const bodySchema = z.custom<RichTextNode>((value) => richTextNodeSchema.safeParse(value).success);

const voiceNoteSchema = z.object({
	id: idSchema,
	ownerType: z.enum(voiceNotes.ownerType.enumValues),
	ownerId: idSchema,
	fileName: attachmentNameSchema,
	durationSec: z.number(),
	createdAt: z.number(),
});

const pictureSchema = z.object({
	id: idSchema,
	fileName: attachmentNameSchema,
	mimeType: z.enum(pictures.mimeType.enumValues),
	width: z.number(),
	height: z.number(),
	altText: z.string(),
});

const examSessionSchema = z.object({
	id: idSchema,
	worksheetId: idSchema.nullable(),
	allowed: z.record(z.enum(["speech", "prediction", "spell", "vocab", "dictation"]), z.boolean()),
	allowedBarIds: z.array(idSchema),
	candidate: z.record(z.enum(["name", "candidateNumber", "centreNumber", "paper"]), z.string()),
	exits: z.array(z.object({ leftAt: z.number(), returnedAt: z.number().nullable(), isRestart: z.boolean() })),
	recoveryCodeUsedAt: z.number().nullable(),
	state: z.literal("ended"),
	startedAt: z.number().nullable(),
	endedAt: z.number().nullable(),
});

const itemFields = { title: z.string(), updatedAt: z.number() };
const frameFields = { x: z.number(), y: z.number(), w: z.number(), h: z.number() };
const libraryFields = {
	origin: z.enum(vocabBars.origin.enumValues),
	libraryItemId: z.string().nullable(),
	libraryItemVersion: z.number().nullable(),
};

const documentSchema = z.object({
	...itemFields,
	hasCustomTitle: z.boolean(),
	format: z.enum(documents.format.enumValues),
	worksheetId: idSchema.nullable(),
	examSessionId: idSchema.nullable(),
	vocabBarId: idSchema.nullable(),
	vocabTabId: idSchema.nullable(),
	createdAt: z.number(),
	body: bodySchema,
	voiceNotes: z.array(voiceNoteSchema),
	pictures: z.array(pictureSchema),
	examSessions: z.array(examSessionSchema),
});

const worksheetSchema = z.object({
	...itemFields,
	fileName: attachmentNameSchema,
	format: z.enum(worksheets.format.enumValues),
	pageCount: z.number().nullable(),
	fieldCount: z.number(),
	fieldValues: z.record(z.string(), z.string()),
	answerBoxes: z.array(z.object({ fieldName: z.string(), pageIndex: z.number(), ...frameFields })),
	writtenFieldNames: z.array(z.string()),
	viewMode: z.enum(worksheets.viewMode.enumValues),
	readingPosition: z
		.object({ pageIndex: z.number(), paragraphIndex: z.number(), characterOffset: z.number() })
		.nullable(),
	answerDocument: documentSchema.extend({ id: idSchema }).nullable(),
});

const vocabBarSchema = z.object({
	...itemFields,
	...libraryFields,
	subject: z.string().nullable(),
	ageBand: z.string().nullable(),
	tabs: z.array(
		z.object({
			id: idSchema,
			name: z.string(),
			colour: z.string(),
			order: z.number(),
			words: z.array(z.string()),
		}),
	),
});

const cellSchema = z.object({
	id: idSchema,
	kind: z.enum(cells.kind.enumValues),
	text: z.string().nullable(),
	fileName: attachmentNameSchema.nullable(),
	imageAspectRatio: z.number().nullable(),
	voiceNoteId: idSchema.nullable(),
	colour: z.string(),
	order: z.number(),
	...frameFields,
	locked: z.boolean(),
});

const workspaceSchema = z.object({
	...itemFields,
	...libraryFields,
	cells: z.array(cellSchema),
	links: z.array(z.object({ id: idSchema, fromCellId: idSchema, toCellId: idSchema })),
	voiceNotes: z.array(voiceNoteSchema),
});

const itemSchema = z.discriminatedUnion("kind", [
	z.object({ kind: z.literal("document"), record: documentSchema }),
	z.object({ kind: z.literal("worksheet"), record: worksheetSchema }),
	z.object({ kind: z.literal("vocabBar"), record: vocabBarSchema }),
	z.object({ kind: z.literal("workspace"), record: workspaceSchema }),
]);

/** Bytes that are stored beside a manifest and never change under one name. */
const attachmentSchema = z.object({
	kind: z.enum(["voiceNote", "picture", "worksheetFile", "writingEvents"]),
	name: attachmentNameSchema,
});

export const itemManifestSchema = z.object({
	formatVersion: z.literal(FORMAT_VERSION),
	item: itemSchema,
	attachments: z.array(attachmentSchema),
});

export const eventChunkSchema = z.object({
	formatVersion: z.literal(FORMAT_VERSION),
	events: z.array(z.object({ id: idSchema, type: z.enum(writingEvents.type.enumValues), at: z.number() })),
});

export const profileManifestSchema = z.object({
	formatVersion: z.literal(FORMAT_VERSION),
	name: z.string().nullable(),
	/** `parseSettings` validates each value. */
	settings: z.record(z.string(), z.unknown()),
	words: z.array(z.string()),
});

export type VoiceNoteRecord = z.infer<typeof voiceNoteSchema>;
export type DocumentRecord = z.infer<typeof documentSchema>;
export type WorksheetRecord = z.infer<typeof worksheetSchema>;
export type VocabBarRecord = z.infer<typeof vocabBarSchema>;
export type WorkspaceRecord = z.infer<typeof workspaceSchema>;
export type EventRecord = z.infer<typeof eventChunkSchema>["events"][number];
export type Attachment = z.infer<typeof attachmentSchema>;
export type BackupItem = z.infer<typeof itemSchema>;
export type ItemManifest = z.infer<typeof itemManifestSchema>;
export type ProfileManifest = z.infer<typeof profileManifestSchema>;

/** Throws for text that is damaged or has a newer format version. */
export function parseBackupText<Value>(schema: z.ZodType<Value>, text: string): Value {
	return schema.parse(JSON.parse(text));
}

export function getAttachmentKey(itemBackupId: string, { kind, name }: Attachment): BackupKey {
	return { kind, id: `${itemBackupId}.${name}` };
}
