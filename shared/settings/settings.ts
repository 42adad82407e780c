import { z } from "zod";

export const ACCENTS = ["US", "UK", "AU"] as const;
export const GENDERS = ["female", "male"] as const;
export const READING_LEVELS = [1, 2, 3, 4, 5] as const;
export const FONT_IDS = ["atkinson", "lexend", "openDyslexic", "sans", "serif"] as const;
export const THEMES = ["system", "light", "dark"] as const;

export const RATE_RANGE = { min: 0.5, max: 2, step: 0.1 } as const;
export const FONT_SIZE_RANGE = { min: 14, max: 48, step: 1 } as const;
export const LINE_SPACING_RANGE = { min: 1.2, max: 2.5, step: 0.05 } as const;

export type Accent = (typeof ACCENTS)[number];
export type Gender = (typeof GENDERS)[number];
export type ReadingLevel = (typeof READING_LEVELS)[number];
export type FontId = (typeof FONT_IDS)[number];
/** American, British or Australian spelling. */
export type SpellingVariant = Accent;

const DEFAULT_FONT_SIZE = 20;

const hexColourSchema = z.string().regex(/^#[0-9a-f]{6}$/i);

const settingsSchema = z.object({
	accent: z.enum(ACCENTS).catch("UK"),
	gender: z.enum(GENDERS).catch("female"),
	rate: z.number().min(RATE_RANGE.min).max(RATE_RANGE.max).catch(1),
	readBack: z.boolean().catch(true),
	speakEachWord: z.boolean().catch(false),
	readingLevel: z.literal(READING_LEVELS).catch(3),
	/** Null follows `accent`. */
	spellingVariant: z.enum(ACCENTS).nullable().catch(null),
	font: z.enum(FONT_IDS).catch("atkinson"),
	fontSize: z.int().min(FONT_SIZE_RANGE.min).max(FONT_SIZE_RANGE.max).catch(DEFAULT_FONT_SIZE),
	lineSpacing: z.number().min(LINE_SPACING_RANGE.min).max(LINE_SPACING_RANGE.max).catch(1.55),
	textColour: hexColourSchema.catch("#1E2230"),
	bgColour: hexColourSchema.catch("#FBF7EC"),
	theme: z.enum(THEMES).catch("system"),
	/** Consent to send speech to the phone's online recogniser, where it has none on the device. */
	allowsOnlineDictation: z.boolean().catch(false),
	isPredictorVisible: z.boolean().catch(true),
	/** Null until the writer moves or resizes the predictor. */
	predictorFrame: z
		.object({ x: z.number(), y: z.number(), w: z.number(), h: z.number() })
		.nullable()
		.catch(null),
	/** Accents whose missing voice the writer has been told about. */
	notifiedFallbackAccents: z.array(z.enum(ACCENTS)).catch([]),
});

export type Settings = z.infer<typeof settingsSchema>;

const ACCENTS_BY_REGION: Record<string, Accent> = {
	US: "US",
	CA: "US",
	PH: "US",
	PR: "US",
	MX: "US",
	AU: "AU",
	NZ: "AU",
};

/** Validates stored settings. Each missing or invalid field takes its default, which can follow `regionCode` or the system's `fontScale`. */
export function parseSettings(storedSettings: object, regionCode: string | null, fontScale = 1): Settings {
	const fontSize = Math.min(FONT_SIZE_RANGE.max, Math.round(DEFAULT_FONT_SIZE * Math.max(1, fontScale)));
	return settingsSchema.parse({ accent: ACCENTS_BY_REGION[regionCode ?? ""], fontSize, ...storedSettings });
}

export function getSpellingVariant(settings: Settings): SpellingVariant {
	return settings.spellingVariant ?? settings.accent;
}
