import { createStore } from "zustand/vanilla";

export type DataTopic =
	| "profiles"
	| "documents"
	| "media"
	| "vocabBars"
	| "workspaces"
	| "worksheets"
	| "examSessions"
	| "writingEvents"
	| "userWords"
	| "backup";

/** A counter per topic. Live queries and the backup queue subscribe to it. */
export const dataVersions = createStore<Partial<Record<DataTopic, number>>>(() => ({}));

/** Every repository function that writes calls this afterwards. */
export function notifyDataChange(...topics: DataTopic[]): void {
	dataVersions.setState((versions) =>
		Object.fromEntries(topics.map((topic) => [topic, (versions[topic] ?? 0) + 1])),
	);
}
