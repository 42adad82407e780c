import type { LanguageData } from "@/shared/lexicon/languageData";
import type { NgramContext } from "@/shared/lexicon/NgramModel";
import { MARKERS } from "@/shared/lexicon/tokens";
import { startsWithCapital } from "@/shared/lexicon/wordForms";
import { DocumentModel } from "./DocumentModel";
import type { Term } from "./TermIndex";

const TOPIC_WEIGHT = 0.9;
/** Stops a text with one narrow topic from outweighing grammar. */
const MAX_TOPIC_AFFINITY = 4;
const STEM_WEIGHT = 0.6;
const DOCUMENT_WEIGHTS = { word: 0.1, bigram: 0.2, trigram: 0.6 };
const POSSESSIVE_RATE = 0.05;
const IMMEDIATE_REPEAT_FACTOR = 0.3;
/** How often a writer gives a capital to a word that takes none, and leaves out a name's capital. */
const STRAY_CAPITAL_RATE = 0.01;
const MISSING_CAPITAL_RATE = 0.1;
const SOUND_ALIKE_WEIGHTS = { overall: 0.001, frequency: 0.3 };

/**
 * Puts a word that only sounds like the prefix on the scale of the exact matches. The square root stops common
 * words, which are rarely the misspelled ones, from outweighing a closer sound. `cost` is in nats.
 */
export function scoreSoundAlike(wordScore: number, cost: number, frequency = 0): number {
	const smoothedScore = wordScore + SOUND_ALIKE_WEIGHTS.frequency * frequency;
	return SOUND_ALIKE_WEIGHTS.overall * Math.sqrt(smoothedScore) * Math.exp(-cost);
}

/** Scores terms as the word at one position in the text. Scores are on the scale of probabilities. */
export class WordScorer {
	readonly ngramContext: NgramContext;
	readonly documentModel: DocumentModel;
	private readonly lastTerm: Term | null;
	private readonly isCapitalExpected: boolean;

	constructor(
		private readonly languageData: LanguageData,
		textBeforeWord: string,
		documentTerms: (Term | null)[],
	) {
		const { ngramModel } = languageData;
		this.ngramContext = ngramModel.getContext(textBeforeWord);
		this.documentModel = new DocumentModel(documentTerms);
		this.lastTerm = documentTerms.at(-1) ?? null;
		this.isCapitalExpected = [MARKERS.sentenceStart, MARKERS.openingQuote].some(
			(marker) => ngramModel.tokenIndex.getMarkerId(marker) === this.ngramContext.lastTokenId,
		);
	}

	scoreTerm(term: Term, typedPrefix: string): number {
		const { documentModel } = this;
		const ngramProbability = this.languageData.ngramModel.getProbability(this.ngramContext, term.wordId);
		const generalScore =
			ngramProbability *
			(term.isPossessive ? POSSESSIVE_RATE : 1) *
			Math.exp(TOPIC_WEIGHT * Math.min(documentModel.getTopicAffinity(term), MAX_TOPIC_AFFINITY)) *
			(1 + STEM_WEIGHT * Math.sqrt(documentModel.getStemRatio(term)));
		// Favours the document's words where they are grammatical.
		const contextFit = Math.sqrt(ngramProbability / term.frequency);
		const documentScore =
			DOCUMENT_WEIGHTS.word * documentModel.words.getRate(term) * contextFit +
			DOCUMENT_WEIGHTS.bigram * documentModel.bigrams.getRate(term) +
			DOCUMENT_WEIGHTS.trigram * documentModel.trigrams.getRate(term);
		const repeatFactor = term === this.lastTerm ? IMMEDIATE_REPEAT_FACTOR : 1;
		return (generalScore + documentScore) * repeatFactor * this.getCaseLikelihood(term, typedPrefix);
	}

	private getCaseLikelihood(term: Term, typedPrefix: string): number {
		if (typedPrefix === "" || this.isCapitalExpected) return 1;
		const capitalRate = this.languageData.lexicon.getCapitalRate(term.wordId);
		return startsWithCapital(typedPrefix)
			? capitalRate + STRAY_CAPITAL_RATE
			: 1 - capitalRate + MISSING_CAPITAL_RATE;
	}
}
