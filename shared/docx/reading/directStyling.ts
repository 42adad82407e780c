import { OUTPUT_STYLE } from "../../printing/OutputDocument";
import { findChild, type XmlElement } from "./xml";

/** Exported header cells get their fill again, so it is not lost. */
const KEPT_FILLS = [undefined, "AUTO", "FFFFFF", OUTPUT_STYLE.headerCellColour.replace("#", "")];
const INDENT_ATTRIBUTES = ["w:left", "w:start", "w:firstLine"];

/** True when the properties of a run, paragraph or cell set a font, a size or shading. */
export function hasFontOrShading(properties: XmlElement): boolean {
	return (
		findChild(properties, "w:rFonts")?.attributes["w:ascii"] !== undefined ||
		findChild(properties, "w:sz") !== undefined ||
		!KEPT_FILLS.includes(findChild(properties, "w:shd")?.attributes["w:fill"]?.toUpperCase())
	);
}

export function hasIndent(paragraphProperties: XmlElement | undefined): boolean {
	const indent = findChild(paragraphProperties, "w:ind");
	return INDENT_ATTRIBUTES.some((name) => Number(indent?.attributes[name]) > 0);
}
