import type { NodeView } from "@tiptap/pm/view";
import { bridge } from "./bridge";
import { createMediaNode } from "./mediaNode";

/** Requests the image data from the app, because the page has no file access. */
function createPictureView(pictureId: string): NodeView {
	const image = document.createElement("img");
	image.className = "picture";
	image.alt = "";
	const unsubscribe = bridge.subscribe("setPicture", (picture) => {
		if (picture.pictureId !== pictureId) return;
		image.width = picture.width;
		image.height = picture.height;
		image.alt = picture.altText;
		image.src = picture.dataUri;
	});
	bridge.send({ type: "pictureRequested", pictureId });
	return { dom: image, destroy: unsubscribe };
}

export const PictureNode = createMediaNode("picture", "pictureId").extend({
	addNodeView: () => (props) => createPictureView(props.node.attrs.pictureId),
});
