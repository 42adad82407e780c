export interface History<State> {
	past: readonly State[];
	present: State;
	future: readonly State[];
}

const MAX_UNDO_STEP_COUNT = 200;

export function createHistory<State>(present: State): History<State> {
	return { past: [], present, future: [] };
}

/** An unchanged `state` adds no step and preserves redo. */
export function pushState<State>(history: History<State>, state: State): History<State> {
	if (state === history.present) return history;
	return { past: [...history.past, history.present].slice(-MAX_UNDO_STEP_COUNT), present: state, future: [] };
}

export function undoState<State>(history: History<State>): History<State> {
	const present = history.past.at(-1);
	if (present === undefined) return history;
	return { past: history.past.slice(0, -1), present, future: [history.present, ...history.future] };
}

export function redoState<State>(history: History<State>): History<State> {
	const [present, ...future] = history.future;
	if (present === undefined) return history;
	return { past: [...history.past, history.present], present, future };
}
