import type { RichTextNode } from "@/db/schema/richText";

/** Returns a copy of `node` in which each picture and voice note has the ID that `mapId` gives it. */
export function mapMediaIds(node: RichTextNode, mapId: (mediaId: string) => string): RichTextNode {
	if (node.attrs?.voiceNoteId) return { ...node, attrs: { voiceNoteId: mapId(node.attrs.voiceNoteId) } };
	if (node.attrs?.pictureId) return { ...node, attrs: { pictureId: mapId(node.attrs.pictureId) } };
	return node.content ? { ...node, content: node.content.map((child) => mapMediaIds(child, mapId)) } : node;
}
