import { Node } from "@tiptap/core";

/** Defines an inline atom that holds only the ID, in `idAttribute`, of a row that the document owns. */
export function createMediaNode(name: string, idAttribute: string): Node {
	// A pasted node is kept only if this page serialised it, because another document owns any other ID.
	const serialisedIds = new Set<string | undefined>();
	return Node.create({
		name,
		group: "inline",
		inline: true,
		atom: true,
		addAttributes: () => ({
			[idAttribute]: { default: null, rendered: false, parseHTML: (element) => element.dataset.mediaId },
		}),
		parseHTML: () => [
			{
				tag: `span[data-media-type="${name}"]`,
				getAttrs: (element) => (serialisedIds.has(element.dataset.mediaId) ? null : false),
			},
		],
		renderHTML: ({ node }) => {
			serialisedIds.add(node.attrs[idAttribute]);
			return ["span", { "data-media-type": name, "data-media-id": node.attrs[idAttribute] }];
		},
	});
}
