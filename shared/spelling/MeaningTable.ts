import { readSections } from "../lexicon/sectionFile";
import { createTextTable, readText, TEXT_TABLE_LAYOUT, type TextTable } from "../lexicon/textTable";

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
	private readonly kinds: Uint8Array;
	private readonly texts: TextTable;

	constructor(bytes: Uint8Array) {
		const sections = readSections(bytes, MEANING_TABLE_LAYOUT);
		this.kinds = sections.kinds;
		this.texts = createTextTable(sections);
	}

	/** Returns null when the word has no short, reliable meaning. */
	getMeaning(wordId: number): Meaning | null {
		const kind = MEANING_KINDS[this.kinds[wordId] ?? -1];
		const text = kind && readText(this.texts, wordId);
		return kind && text ? { kind, text } : null;
	}
}
