import type { RichTextAttributes } from "@/db/schema/richText";
import type { ListMarker, ListPosition } from "./ListCounter";
import { getChildValue, type XmlElement } from "./xml";

export interface ParagraphFormat {
	textAlign?: RichTextAttributes["textAlign"];
	headingLevel?: number;
	/** Set when the paragraph starts a list item. */
	listPosition?: ListPosition;
	/** Set when the paragraph continues the list item at this level. */
	continuedLevel?: number;
	/** A number that is kept as text, because no list can show it. */
	numberLabel?: string;
}

const MAX_HEADING_LEVEL = 3;
const BODY_OUTLINE_LEVEL = 9;
const ALIGNMENTS: Record<string, RichTextAttributes["textAlign"]> = {
	center: "center",
	right: "right",
	end: "right",
	both: "justify",
	distribute: "justify",
};

function getHeadingLevel(properties: XmlElement, styleName: string): number | undefined {
	if (/^title$/i.test(styleName)) return 1;
	const namedLevel = /^heading ?([1-9])$/i.exec(styleName)?.[1];
	if (namedLevel) return Number(namedLevel);
	const outlineLevel = Number(getChildValue(properties, "w:outlineLvl") ?? BODY_OUTLINE_LEVEL);
	return outlineLevel < BODY_OUTLINE_LEVEL ? outlineLevel + 1 : undefined;
}

/** `properties` is the paragraph's resolved `w:pPr`. */
export function getParagraphFormat(
	properties: XmlElement,
	styleName: string,
	marker: ListMarker | undefined,
): ParagraphFormat {
	const textAlign = ALIGNMENTS[getChildValue(properties, "w:jc") ?? ""];
	const headingLevel = getHeadingLevel(properties, styleName);
	if (headingLevel)
		return { textAlign, headingLevel: Math.min(headingLevel, MAX_HEADING_LEVEL), numberLabel: marker?.label };
	if (marker?.position) return { textAlign, listPosition: marker.position };
	const continuation = /^list continue ?(\d)?$/i.exec(styleName);
	const continuedLevel = continuation ? Number(continuation[1] ?? 1) - 1 : undefined;
	return { textAlign, continuedLevel, numberLabel: marker?.label };
}
