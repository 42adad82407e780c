import { insertRows } from "@/db/insertRows";
import { writingEvents } from "@/db/schema/writingEvents";

/** Logs `counts[type]` events of each type, interleaved evenly and `intervalMs` apart. */
export function seedWritingEvents(
	{ database, createId },
	documentId,
	counts,
	{ startAt = 0, intervalMs = 6000 } = {},
) {
	const events = Object.entries(counts)
		.flatMap(([type, count]) =>
			Array.from({ length: count }, (_, index) => ({ type, fraction: (index + 0.5) / count })),
		)
		.sort((first, second) => first.fraction - second.fraction)
		.map(({ type }, index) => ({ id: createId(), documentId, type, at: startAt + index * intervalMs }));
	insertRows(database, writingEvents, events);
}
