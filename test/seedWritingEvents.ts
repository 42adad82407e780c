import type { WritingEventType } from "@/db/schema/writingEvents";
import type { FakeStorage } from "./createFakeStorage";

/** Logs `counts[type]` events of each type, interleaved evenly and `intervalMs` apart. */
export function seedWritingEvents(
	{ connection, database, createId }: FakeStorage,
	documentId: string,
	counts: Partial<Record<WritingEventType, number>>,
	{ startAt = 0, intervalMs = 6000 } = {},
) {
	const events = Object.entries(counts)
		.flatMap(([type, count]) =>
			Array.from({ length: count }, (_, index) => ({ type, fraction: (index + 0.5) / count })),
		)
		.sort((first, second) => first.fraction - second.fraction);
	// drizzle takes many seconds to build the inserts for a benchmark's 200,000 rows.
	const statement = connection.prepare(
		"INSERT INTO writingEvents (id, documentId, type, at) VALUES (?, ?, ?, ?)",
	);
	database.transaction(() => {
		for (const [index, { type }] of events.entries())
			statement.run([createId(), documentId, type, startAt + index * intervalMs]);
	});
	statement.free();
}
