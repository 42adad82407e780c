import { readSections, type Sections } from "../lexicon/sectionFile";
import { readText, TEXT_TABLE_LAYOUT } from "./textTable";

export const MEANING_KINDS = [
	"definition",
	"plural",
	"past",
	"verbForm",
	"comparative",
	"superlative",
] as const;

export interface Meaning {
	kind: (typeof MEANING_KINDS)[number];
	/** The definition, or the base word of an inflection, in American spelling. */
	text: string;
}

/** Indexed by word ID. `kinds` holds indexes into `MEANING_KINDS`. */
export const MEANING_TABLE_LAYOUT = { kinds: Uint8Array, ...TEXT_TABLE_LAYOUT };

export class MeaningTable {
	private readonly sections: Sections<typeof MEANING_TABLE_LAYOUT>;

	constructor(bytes: Uint8Array) {
		this.sections = readSections(bytes, MEANING_TABLE_LAYOUT);
	}

	/** Returns null when the word has no short, reliable meaning. */
	getMeaning(wordId: number): Meaning | null {
		const kind = MEANING_KINDS[this.sections.kinds[wordId] ?? -1];
		const text = kind && readText(this.sections, wordId);
		return kind && text ? { kind, text } : null;
	}
}
