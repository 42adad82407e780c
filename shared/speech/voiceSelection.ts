import type { SpeechVoice } from "@/platform/SpeechSynthesizer";
import type { Accent, Gender } from "../settings/settings";

// The platforms report no gender. These are Apple's voice names and Google's voice codes, as listed by Readium Speech.
const GENDER_PATTERNS: Record<Gender, RegExp> = {
	female:
		/\b(female|samantha|nicky|ava|zoe|allison|martha|serena|kate|stephanie|karen|catherine|matilda|tpc|iob|iog|tpf|sfg|gba|gbc|gbg|aua|auc)\b/,
	male: /\b(male|aaron|alex|evan|nathan|tom|daniel|arthur|jamie|oliver|gordon|lee|iom|iol|tpd|rjs|gbb|gbd|aub|aud)\b/,
};
const NOVELTY_ID_PATTERN = /^com\.apple\.(speech\.synthesis\.voice\.(?!Alex$)|eloquence\.)/;
const NOVELTY_NAME_PATTERN = /^(Eddy|Flo|Grandma|Grandpa|Reed|Rocko|Sandy|Shelley|Fred|Junior|Kathy|Ralph)\b/;

/** Each accent's own region first, then the nearest-sounding ones. */
const REGIONS_BY_ACCENT: Record<Accent, string[]> = {
	US: ["US", "CA", "GB", "AU"],
	UK: ["GB", "IE", "AU", "NZ", "US"],
	AU: ["AU", "NZ", "GB", "US"],
};

export interface VoicePreference {
	accent: Accent;
	gender: Gender;
}

function getRegionRank(voice: SpeechVoice, accent: Accent): number {
	const regions = REGIONS_BY_ACCENT[accent];
	const index = regions.indexOf(voice.language.split(/[-_]/)[1]?.toUpperCase() ?? "");
	return index === -1 ? regions.length : index;
}

/** 0 for the preferred gender, 1 for unknown and 2 for the other. */
function getGenderRank(voice: SpeechVoice, gender: Gender): number {
	const description = `${voice.name} ${voice.id}`.toLowerCase().replaceAll("_", " ");
	if (GENDER_PATTERNS[gender].test(description)) return 0;
	return GENDER_PATTERNS[gender === "female" ? "male" : "female"].test(description) ? 2 : 1;
}

function isNetworkVoice(voice: SpeechVoice): boolean {
	return voice.id.endsWith("-network");
}

function isEnglishReadingVoice(voice: SpeechVoice): boolean {
	return (
		/^en($|[-_])/i.test(voice.language) &&
		!NOVELTY_ID_PATTERN.test(voice.id) &&
		!NOVELTY_NAME_PATTERN.test(voice.name)
	);
}

/** Orders the English voices by accent, then offline availability, gender and quality. */
function rankVoices(voices: readonly SpeechVoice[], { accent, gender }: VoicePreference): SpeechVoice[] {
	return voices
		.filter(isEnglishReadingVoice)
		.sort(
			(first, second) =>
				getRegionRank(first, accent) - getRegionRank(second, accent) ||
				Number(isNetworkVoice(first)) - Number(isNetworkVoice(second)) ||
				getGenderRank(first, gender) - getGenderRank(second, gender) ||
				Number(second.isEnhanced) - Number(first.isEnhanced),
		);
}

export function hasAccent(voice: SpeechVoice, accent: Accent): boolean {
	return getRegionRank(voice, accent) === 0;
}

/**
 * Returns the voices to try in turn: the best two, then the best of two other regions,
 * because Android lists every voice of a region that has not been downloaded.
 */
export function selectCandidateVoices(
	voices: readonly SpeechVoice[],
	preference: VoicePreference,
): SpeechVoice[] {
	const rankedVoices = rankVoices(voices, preference);
	return rankedVoices
		.filter(
			(voice, index) =>
				index < 2 || rankedVoices.findIndex((other) => other.language === voice.language) === index,
		)
		.slice(0, 4);
}
