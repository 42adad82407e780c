import { Node } from "@tiptap/core";

/** For each media ID that can be pasted, the ID of the row that this document owns. */
export const ownedIdsByClipboardId = new Map<string | undefined, string>();

/** Defines an inline atom that holds only the ID, in `idAttribute`, of a row that the document owns. */
export function createMediaNode(name: string, idAttribute: string): Node {
	return Node.create({
		name,
		group: "inline",
		inline: true,
		atom: true,
		addAttributes: () => ({
			[idAttribute]: {
				default: null,
				rendered: false,
				parseHTML: (element) => ownedIdsByClipboardId.get(element.dataset.mediaId),
			},
		}),
		parseHTML: () => [
			{
				tag: `span[data-media-type="${name}"]`,
				getAttrs: (element) => (ownedIdsByClipboardId.has(element.dataset.mediaId) ? null : false),
			},
		],
		renderHTML: ({ node }) => {
			const mediaId = node.attrs[idAttribute];
			ownedIdsByClipboardId.set(mediaId, mediaId);
			return ["span", { "data-media-type": name, "data-media-id": mediaId }];
		},
	});
}
