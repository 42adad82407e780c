import { z } from "zod";
import type { ExternalFile } from "@/platform/FilePicker";
import type { PlatformServices } from "@/platform/PlatformServices";
import { isOverSizeLimit } from "@/shared/files/fileLimits";

type QueueServices = Pick<PlatformServices, "fileStore" | "keyValueStore" | "createId">;

const QUEUE_KEY = "incomingFiles";
const queueSchema = z
	.array(z.object({ name: z.string(), byteCount: z.number(), path: z.string() }))
	.catch([]);

function readQueue({ keyValueStore }: QueueServices): z.infer<typeof queueSchema> {
	return queueSchema.parse(JSON.parse(keyValueStore.getString(QUEUE_KEY) ?? "[]"));
}

/** Copies an "Open with" file into a persistent queue, so that it outlasts the system's permission, an exam and a restart. */
export async function enqueueIncomingFile(services: QueueServices, file: ExternalFile): Promise<void> {
	const { name, byteCount } = file;
	const path = `incoming/${services.createId()}`;
	// The import refuses an oversized file by its byteCount, without reading it.
	if (!isOverSizeLimit(byteCount)) await services.fileStore.writeBytes(path, await file.readBytes());
	services.keyValueStore.set(QUEUE_KEY, JSON.stringify([...readQueue(services), { name, byteCount, path }]));
}

/** Removes and returns the oldest file. Reading it deletes the queue's copy. */
export function dequeueIncomingFile(services: QueueServices): ExternalFile | undefined {
	const { fileStore, keyValueStore } = services;
	const [entry, ...laterEntries] = readQueue(services);
	if (!entry) return undefined;
	keyValueStore.set(QUEUE_KEY, JSON.stringify(laterEntries));
	const { name, byteCount, path } = entry;
	return {
		name,
		byteCount,
		readBytes: () => fileStore.readBytes(path).finally(() => fileStore.deleteFile(path)),
	};
}
