import type { TextStyle } from "react-native";
import type { WordFont } from "@/ui/molecules/wordLayout";
import { ON_TILE_COLOUR } from "@/ui/tokens/colours";

/** Cell measurements, in canvas points. */
export const CELL_METRICS = { fontSize: 17, lineHeight: 22, padding: 12, radius: 14 } as const;

export const LINK_OPACITY = 0.55;

// Cells are sized for the default font, whose letters are this wide.
const REFERENCE_CHARACTER_WIDTH_EM = 0.52;

/** A wider font is drawn smaller, so a map keeps its layout in every writer font. */
export function getCellTextStyle(font: WordFont, isMainIdea: boolean): TextStyle {
	return {
		fontFamily: isMainIdea ? font.boldFamily : font.regularFamily,
		fontSize: (CELL_METRICS.fontSize * REFERENCE_CHARACTER_WIDTH_EM) / font.characterWidthEm,
		lineHeight: CELL_METRICS.lineHeight,
		textAlign: "center",
		color: ON_TILE_COLOUR,
	};
}
