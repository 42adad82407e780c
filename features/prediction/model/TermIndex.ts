import { NO_WORD } from "@/shared/lexicon/Lexicon";
import type { LanguageData } from "@/shared/lexicon/languageData";
import { removePossessive } from "@/shared/lexicon/wordForms";
import { findWords, normaliseWord } from "@/shared/text/words";

const STEM_PATTERN = /^(.{3,}?)(?:ies|ied|ing|ion|es|ed|er|ly|s|e|y)?$/;
const CLAUSE_END_PATTERN = /[,.!?;:\n]/;
/** The possessive of a word this common is nearly always a misspelling, such as "your's" or "her's". */
const FUNCTION_WORD_FREQUENCY = 6e-4;

/** A lexicon word or its possessive. Each exists once per `TermIndex`, so terms compare by identity. */
export interface Term {
	/** The normalised form. */
	word: string;
	/** For a possessive, the ID of its noun. */
	wordId: number;
	isPossessive: boolean;
	/** Shared by the regular inflections of one word. */
	stem: string;
	frequency: number;
	topicVector: Int8Array | null;
}

/** Turns text into terms, memoising each lookup so that reading the same text again is cheap. */
export class TermIndex {
	private readonly termsByWordId = new Map<number, Term>();
	private readonly possessivesByWordId = new Map<number, Term>();
	private readonly termsByChunk = new Map<string, (Term | null)[]>();

	constructor(private readonly languageData: Pick<LanguageData, "lexicon" | "topicModel">) {}

	getTerm(wordId: number): Term {
		let term = this.termsByWordId.get(wordId);
		if (!term) {
			const { lexicon, topicModel } = this.languageData;
			const word = lexicon.getWord(wordId);
			term = {
				word,
				wordId,
				isPossessive: false,
				stem: STEM_PATTERN.exec(word)?.[1] ?? word,
				frequency: lexicon.getFrequency(wordId),
				topicVector: topicModel.getVector(wordId),
			};
			this.termsByWordId.set(wordId, term);
		}
		return term;
	}

	/** Returns null for a word outside the lexicon, which is why a misspelling is never learned. */
	findTerm(normalisedWord: string): Term | null {
		const { lexicon } = this.languageData;
		const wordId = lexicon.findWordId(normalisedWord);
		if (wordId !== NO_WORD) return this.getTerm(wordId);
		const nounId = lexicon.findWordId(removePossessive(normalisedWord));
		if (nounId === NO_WORD || lexicon.getFrequency(nounId) > FUNCTION_WORD_FREQUENCY) return null;
		const possessive = this.possessivesByWordId.get(nounId) ?? {
			...this.getTerm(nounId),
			word: normalisedWord,
			isPossessive: true,
		};
		this.possessivesByWordId.set(nounId, possessive);
		return possessive;
	}

	/** Returns the terms of `text` in order, with null for each unknown word and each end of a clause. */
	readTerms(text: string): (Term | null)[] {
		return text
			.replaceAll("\n", "\n ")
			.split(" ")
			.flatMap((chunk) => this.termsByChunk.get(chunk) ?? this.readChunk(chunk));
	}

	private readChunk(chunk: string): (Term | null)[] {
		const terms = findWords(chunk).map(({ text }) => this.findTerm(normaliseWord(text)));
		if (CLAUSE_END_PATTERN.test(chunk)) terms.push(null);
		this.termsByChunk.set(chunk, terms);
		return terms;
	}
}
