import type { PageLayout } from "@/platform/Printer";

export const PAPER_SIZES = ["a4", "letter"] as const;
export const ORIENTATIONS = ["portrait", "landscape"] as const;

export type PaperSize = (typeof PAPER_SIZES)[number];
export type Orientation = (typeof ORIENTATIONS)[number];

/** Portrait dimensions in points. */
const PAPER_DIMENSIONS: Record<PaperSize, { width: number; height: number }> = {
	a4: { width: 595, height: 842 },
	letter: { width: 612, height: 792 },
};

// The territories whose paperSize is US-Letter in Unicode CLDR.
const LETTER_REGIONS = new Set("BZ CA CL CO CR GT MX NI PA PH PR SV US VE".split(" "));

export function getDefaultPaperSize(regionCode: string | null): PaperSize {
	return LETTER_REGIONS.has(regionCode ?? "") ? "letter" : "a4";
}

/** `margin` is in points. */
export function createPageLayout(paperSize: PaperSize, orientation: Orientation, margin: number): PageLayout {
	const { width, height } = PAPER_DIMENSIONS[paperSize];
	return orientation === "portrait" ? { width, height, margin } : { width: height, height: width, margin };
}

/** Returns the `@page` rule for `page`, and the rule without which iOS omits background colours. */
export function createPageCss({ width, height, margin }: PageLayout): string {
	return [
		`@page{size:${width}pt ${height}pt;margin:${margin}pt}`,
		"html{-webkit-print-color-adjust:exact;print-color-adjust:exact}",
	].join("\n");
}
