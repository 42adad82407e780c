import { colord, extend } from "colord";
import a11yPlugin from "colord/plugins/a11y";
import labPlugin from "colord/plugins/lab";
import mixPlugin from "colord/plugins/mix";

extend([a11yPlugin, labPlugin, mixPlugin]);

const MIN_TEXT_CONTRAST = 4.5;
const MIX_STEP_COUNT = 20;
const HIGHLIGHT_ON_LIGHT_PAGE = "#CBEA4C";
const HIGHLIGHT_ON_DARK_PAGE = "#4C5F0C";
const SENTENCE_HIGHLIGHT_RATIO = 0.32;
// CIE2000 colour difference, from 0 to 1, below which a highlight is hard to see on the page.
const MIN_HIGHLIGHT_DIFFERENCE = 0.12;

export interface PageColours {
	textColour: string;
	bgColour: string;
}

export interface HighlightColours {
	sentenceHighlight: string;
	wordHighlight: string;
}

export function hasReadableContrast(firstColour: string, secondColour: string): boolean {
	return colord(firstColour).contrast(secondColour) >= MIN_TEXT_CONTRAST;
}

/** Blends `ratio` (0 to 1) of `secondColour` into `firstColour`. */
export function mixColours(firstColour: string, secondColour: string, ratio: number): string {
	return colord(firstColour).mix(secondColour, ratio).toHex().toUpperCase();
}

/** Returns black or white, whichever has more contrast with `colour`. */
function getOppositeExtreme(colour: string): string {
	return colord(colour).contrast("#000000") >= colord(colour).contrast("#FFFFFF") ? "#000000" : "#FFFFFF";
}

/** Returns `colour`, darkened or lightened just enough for 4.5:1 contrast with `fixedColour`. */
export function ensureContrast(colour: string, fixedColour: string): string {
	if (hasReadableContrast(colour, fixedColour)) return colour;
	const extremeColour = getOppositeExtreme(fixedColour);
	for (let step = 1; step < MIX_STEP_COUNT; step++) {
		const candidate = mixColours(colour, extremeColour, step / MIX_STEP_COUNT);
		if (hasReadableContrast(candidate, fixedColour)) return candidate;
	}
	return extremeColour;
}

/** Derives read-back highlights that stand out from the page and keep its text readable. */
export function getHighlightColours({ textColour, bgColour }: PageColours): HighlightColours {
	const isDarkPage = colord(bgColour).luminance() < colord(textColour).luminance();
	const limeHighlight = ensureContrast(
		isDarkPage ? HIGHLIGHT_ON_DARK_PAGE : HIGHLIGHT_ON_LIGHT_PAGE,
		textColour,
	);
	const wordHighlight =
		colord(limeHighlight).delta(bgColour) >= MIN_HIGHLIGHT_DIFFERENCE
			? limeHighlight
			: getOppositeExtreme(textColour);
	return {
		wordHighlight,
		sentenceHighlight: ensureContrast(
			mixColours(bgColour, wordHighlight, SENTENCE_HIGHLIGHT_RATIO),
			textColour,
		),
	};
}
