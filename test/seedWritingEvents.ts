import { insertRows } from "@/db/insertRows";
import { type WritingEventType, writingEvents } from "@/db/schema/writingEvents";
import type { FakeStorage } from "./createFakeStorage";

/** Logs `counts[type]` events of each type, interleaved evenly and `intervalMs` apart. */
export function seedWritingEvents(
	{ database, createId }: FakeStorage,
	documentId: string,
	counts: Partial<Record<WritingEventType, number>>,
	{ startAt = 0, intervalMs = 6000 } = {},
) {
	const events = Object.entries(counts)
		.flatMap(([type, count]) =>
			Array.from({ length: count }, (_, index) => ({
				type: type as WritingEventType,
				fraction: (index + 0.5) / count,
			})),
		)
		.sort((first, second) => first.fraction - second.fraction)
		.map(({ type }, index) => ({ id: createId(), documentId, type, at: startAt + index * intervalMs }));
	insertRows(database, writingEvents, events);
}
