import { Plugin, type PluginView } from "@tiptap/pm/state";
import type { EditorView } from "@tiptap/pm/view";
import debounce from "lodash.debounce";
import { bridge } from "./bridge";
import { findBlockEdit } from "./findBlockEdit";
import { createSnapshot } from "./snapshot";
import { logOpenWord } from "./wordTracking";

export const CONTENT_IDLE_DELAY_MS = 300;
export const CONTENT_MAX_WAIT_MS = 2000;

function startContentSync(view: EditorView, contentId: string): PluginView {
	let sentDoc = view.state.doc;
	let sentSnapshotJson = "";
	const scheduleContent = debounce(syncContent, CONTENT_IDLE_DELAY_MS, { maxWait: CONTENT_MAX_WAIT_MS });

	function sendSnapshot(): void {
		const snapshot = createSnapshot(view.state, view.state.doc !== sentDoc);
		const snapshotJson = JSON.stringify(snapshot);
		if (snapshotJson === sentSnapshotJson) return;
		sentSnapshotJson = snapshotJson;
		bridge.send({ type: "snapshot", snapshot });
	}

	function sendContent(): void {
		if (view.state.doc === sentDoc) return;
		sentDoc = view.state.doc;
		bridge.send({ type: "content", contentId, body: sentDoc.toJSON() });
	}

	function sendUnsentEdit(): void {
		const edit = findBlockEdit(sentDoc, view.state.doc);
		if (edit) bridge.send({ type: "unsentEdit", contentId, edit });
	}

	function syncContent(): void {
		sendContent();
		sendSnapshot();
	}

	const unsubscribe = bridge.subscribe("flush", ({ requestId }) => {
		logOpenWord(view);
		syncContent();
		bridge.send({ type: "flushed", requestId });
	});
	document.addEventListener("visibilitychange", syncContent);
	view.dom.addEventListener("blur", syncContent);

	return {
		update: (_view, previousState) => {
			if (view.state.doc !== previousState.doc) {
				sendUnsentEdit();
				scheduleContent();
			}
			sendSnapshot();
		},
		destroy: () => {
			scheduleContent.cancel();
			sendContent();
			unsubscribe();
			document.removeEventListener("visibilitychange", syncContent);
			view.dom.removeEventListener("blur", syncContent);
		},
	};
}

/** Keeps the app current: a bounded snapshot and edit on every change, and the whole body when typing pauses. */
export function createContentSyncPlugin(contentId: string): Plugin {
	return new Plugin({ view: (view) => startContentSync(view, contentId) });
}
