import type { EmbeddedPicture } from "../../text/EmbeddedPicture";
import { findChild, findDescendants, type XmlElement } from "./xml";

export interface PictureReference extends Pick<EmbeddedPicture, "width" | "height" | "altText"> {
	relationshipId: string | undefined;
}

const EMUS_PER_PIXEL = 9525;
const PIXELS_PER_UNIT: Record<string, number> = { pt: 96 / 72, in: 96, cm: 96 / 2.54, mm: 96 / 25.4 };
const DEFAULT_PICTURE_SIZE = 200;
const IMAGE_SIGNATURES: [EmbeddedPicture["mimeType"], number[]][] = [
	["image/png", [0x89, 0x50, 0x4e, 0x47]],
	["image/jpeg", [0xff, 0xd8, 0xff]],
	["image/gif", [0x47, 0x49, 0x46]],
];

function roundSize(pixels: number): number {
	return pixels > 0 ? Math.max(1, Math.round(pixels)) : DEFAULT_PICTURE_SIZE;
}

function readDrawingPicture(picture: XmlElement, drawing: XmlElement): PictureReference {
	const [frame] = drawing.children;
	const isGrouped = !findDescendants(frame, "a:graphicData")[0]?.children.includes(picture);
	const extent = isGrouped
		? findChild(findDescendants(picture, "a:xfrm")[0], "a:ext")
		: findChild(frame, "wp:extent");
	const description = findChild(frame, "wp:docPr")?.attributes;
	return {
		relationshipId: findDescendants(picture, "a:blip")[0]?.attributes["r:embed"],
		width: roundSize(Number(extent?.attributes.cx) / EMUS_PER_PIXEL),
		height: roundSize(Number(extent?.attributes.cy) / EMUS_PER_PIXEL),
		altText: description?.descr || description?.title || "",
	};
}

function readVmlSize({ attributes }: XmlElement, property: "width" | "height"): number {
	const [, length, unit = ""] =
		new RegExp(`(?:^|;)\\s*${property}:\\s*([\\d.]+)(\\w*)`).exec(attributes.style ?? "") ?? [];
	return roundSize(Number(length) * (PIXELS_PER_UNIT[unit] ?? 1));
}

/** Lists the pictures of a `w:drawing`, or of the older `w:pict` and `w:object`, except those inside its text boxes. */
export function findPictureReferences(drawing: XmlElement): PictureReference[] {
	return findDescendants(drawing, "pic:pic", "v:shape", "w:txbxContent").flatMap((element) => {
		if (element.name === "pic:pic") return readDrawingPicture(element, drawing);
		const relationshipId = findChild(element, "v:imagedata")?.attributes["r:id"];
		if (!relationshipId) return [];
		return {
			relationshipId,
			width: readVmlSize(element, "width"),
			height: readVmlSize(element, "height"),
			altText: element.attributes.alt ?? "",
		};
	});
}

/** Returns undefined for a format that rich text cannot hold, such as EMF or TIFF. */
export function detectImageType(bytes: Uint8Array): EmbeddedPicture["mimeType"] | undefined {
	return IMAGE_SIGNATURES.find(([, signature]) =>
		signature.every((byte, index) => bytes[index] === byte),
	)?.[0];
}
