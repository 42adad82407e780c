import { Plugin } from "@tiptap/pm/state";
import type { EditorView } from "@tiptap/pm/view";
import { bridge } from "./bridge";
import { ownedIdsByClipboardId } from "./mediaNode";
import { restrictionsStore } from "./pageSettings";

/** Returns true when the paste must wait for the app to copy another document's media. */
function deferMediaPaste(view: EditorView, { clipboardData }: ClipboardEvent): boolean {
	const html = clipboardData?.getData("text/html") ?? "";
	const mediaIds = Array.from(
		html.matchAll(/<span [^<>]*data-media-id="([^"]+)"/g),
		(match) => match[1] ?? "",
	);
	const canHoldMedia = "picture" in view.state.schema.nodes;
	const foreignIds = mediaIds.filter((mediaId) => !canHoldMedia || !ownedIdsByClipboardId.has(mediaId));
	if (foreignIds.length > 0 && canHoldMedia && !restrictionsStore.getState().isPasteRestricted) {
		bridge.send({ type: "mediaCopyRequested", html, mediaIds: foreignIds });
		return true;
	}
	const hasExternalPicture = html === "" ? Boolean(clipboardData?.files.length) : /<img\s/i.test(html);
	if (foreignIds.length > 0 || hasExternalPicture) bridge.send({ type: "mediaNotPasted" });
	return false;
}

/** Gives a paste its own copies of another document's pictures and voice notes, and reports any that it drops. */
export function createMediaPastePlugin(): Plugin {
	return new Plugin({
		props: { handlePaste: deferMediaPaste },
		view: (view) => ({
			destroy: bridge.subscribe("pasteWithMedia", ({ html, copies }) => {
				for (const { sourceId, copyId } of copies) if (copyId) ownedIdsByClipboardId.set(sourceId, copyId);
				view.pasteHTML(html);
				if (copies.some(({ copyId }) => !copyId)) bridge.send({ type: "mediaNotPasted" });
			}),
		}),
	});
}
