import { ensureContrast, getHighlightColours, mixColours } from "@/shared/settings/pageColours";
import type { Settings } from "@/shared/settings/settings";

const MARKER_COLOUR = "#FFD54A";
const SELECTION_COLOUR = "#3B82F6";
const MISSPELLING_COLOUR = "#E5392C";

export type PageAppearance = Pick<Settings, "fontSize" | "lineSpacing" | "textColour" | "bgColour">;

/** Returns the CSS custom properties of the editor page. Text keeps 4.5:1 contrast on every background. */
export function createPageVariables(appearance: PageAppearance): Record<string, string> {
	const { fontSize, lineSpacing, textColour, bgColour } = appearance;
	const { sentenceHighlight, wordHighlight } = getHighlightColours(appearance);
	return {
		"--font-size": `${fontSize}px`,
		"--line-spacing": String(lineSpacing),
		"--text-colour": textColour,
		"--page-colour": bgColour,
		"--muted-colour": ensureContrast(mixColours(textColour, bgColour, 0.5), bgColour),
		"--marker-colour": ensureContrast(MARKER_COLOUR, textColour),
		"--selection-colour": ensureContrast(mixColours(bgColour, SELECTION_COLOUR, 0.3), textColour),
		"--sentence-highlight": sentenceHighlight,
		"--word-highlight": wordHighlight,
		"--misspelling-colour": ensureContrast(MISSPELLING_COLOUR, bgColour),
		"--misspelling-highlight": ensureContrast(mixColours(bgColour, MISSPELLING_COLOUR, 0.18), textColour),
		"--confusable-colour": ensureContrast(SELECTION_COLOUR, bgColour),
	};
}
