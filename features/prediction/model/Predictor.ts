import type { LanguageData } from "@/shared/lexicon/languageData";
import type { ReadingLevel, SpellingVariant } from "@/shared/settings/settings";
import { getPartialWord, matchCapitals } from "@/shared/text/insertion";
import { normaliseWord } from "@/shared/text/words";
import { getAdaptationText } from "./adaptationText";
import { type CustomWord, findCustomSoundAlikes, hasRequiredContext } from "./customWords";
import { type Candidate, OfferHistory } from "./OfferHistory";
import { type Term, TermIndex } from "./TermIndex";
import { scoreSoundAlike, WordScorer } from "./WordScorer";

/** How many words each n-gram order and each table of the document proposes for scoring. */
const CANDIDATE_LIMIT = 26;
/** Lower, because the first query for a word also reads the document. */
const EMPTY_PREFIX_CANDIDATE_LIMIT = 16;
const MIN_SOUND_ALIKE_PREFIX_LENGTH = 3;
/** In nats: about what the sound index charges for a spelling by sound. */
const CUSTOM_SOUND_ALIKE_COST = 4.5;
/** The number of characters before a word that identify its position. */
const POSITION_KEY_LENGTH = 48;

export interface PredictionOptions {
	readingLevel: ReadingLevel;
	variant: SpellingVariant;
	customWords?: readonly CustomWord[];
	/** The whole text, which may lag behind typing. */
	documentText?: string;
}

export interface Suggestion {
	/** With the capitals that inserting it gives. */
	text: string;
	/** The number of leading characters that are already typed. Null for a sound-alike. */
	matchedLength: number | null;
}

type Match = Candidate & ({ term: Term } | { text: string });

/** The state that lasts while one word is typed. */
interface WordPosition {
	key: string;
	scorer: WordScorer;
	history: OfferHistory;
}

export class Predictor {
	private readonly termIndex: TermIndex;
	private position: WordPosition | null = null;

	constructor(private readonly languageData: LanguageData) {
		this.termIndex = new TermIndex(languageData);
	}

	/** Returns up to six suggestions, best first. Repeating a call gives the same result. */
	predictWords(textBeforeCaret: string, options: PredictionOptions): Suggestion[] {
		const typedPrefix = getPartialWord(textBeforeCaret);
		const prefix = normaliseWord(typedPrefix);
		const textBeforeWord = textBeforeCaret.slice(0, textBeforeCaret.length - typedPrefix.length);
		// Insertion adds the space that is missing after punctuation, so the context needs it too.
		const position = this.getPosition(
			textBeforeWord.replace(/[.!?]["”]?$/, "$& "),
			options.documentText ?? "",
		);

		const exactMatches = new Map<string, Match>();
		for (const term of this.findExactTerms(prefix, position.scorer, options)) {
			exactMatches.set(term.word, {
				word: term.word,
				term,
				score: position.scorer.scoreTerm(term, typedPrefix),
			});
		}
		for (const { normalisedText: word, text, boost } of this.findCustomWords(prefix, position.key, options)) {
			exactMatches.set(word, { word, text, score: boost + (exactMatches.get(word)?.score ?? 0) });
		}
		const soundAlikes = this.findSoundAlikes(typedPrefix, position.scorer, options);

		return position.history
			.selectCandidates(prefix, [...exactMatches.values()], soundAlikes)
			.map((match) => ({
				text: matchCapitals(this.getDisplayText(match), typedPrefix, position.key),
				matchedLength: match.word.startsWith(prefix) ? prefix.length : null,
			}));
	}

	/** Reports how many of the last suggestions were in view. The others have not been passed over. */
	setVisibleCount(visibleCount: number): void {
		this.position?.history.truncateLastOffer(visibleCount);
	}

	private getPosition(textBeforeWord: string, documentText: string): WordPosition {
		const key = textBeforeWord.slice(-POSITION_KEY_LENGTH);
		if (this.position?.key !== key) {
			const terms = this.termIndex.readTerms(getAdaptationText(documentText, textBeforeWord));
			this.position = {
				key,
				scorer: new WordScorer(this.languageData, key, terms),
				history: new OfferHistory(),
			};
		}
		return this.position;
	}

	private isAllowed(wordId: number, { readingLevel, variant }: PredictionOptions): boolean {
		const { lexicon } = this.languageData;
		return lexicon.getReadingLevel(wordId) <= readingLevel && lexicon.isSuggestible(wordId, variant);
	}

	private findExactTerms(prefix: string, scorer: WordScorer, options: PredictionOptions): Set<Term> {
		const { lexicon, ngramModel } = this.languageData;
		const isAllowed = (wordId: number): boolean => this.isAllowed(wordId, options);
		const limit = prefix === "" ? EMPTY_PREFIX_CANDIDATE_LIMIT : CANDIDATE_LIMIT;
		const likelyTerms = ngramModel
			.findLikelyWords(scorer.ngramContext, lexicon.findPrefixRange(prefix), limit, isAllowed)
			.map((wordId) => this.termIndex.getTerm(wordId));
		const documentTerms = scorer.documentModel
			.findRecentTerms(prefix, limit)
			.filter(({ wordId }) => isAllowed(wordId));
		return new Set([...likelyTerms, ...documentTerms]);
	}

	private findCustomWords(
		prefix: string,
		textBeforeWord: string,
		{ customWords = [] }: PredictionOptions,
	): CustomWord[] {
		const context = normaliseWord(textBeforeWord);
		return customWords.filter(
			(customWord) => customWord.normalisedText.startsWith(prefix) && hasRequiredContext(customWord, context),
		);
	}

	private findSoundAlikes(typedPrefix: string, scorer: WordScorer, options: PredictionOptions): Match[] {
		if (typedPrefix.length < MIN_SOUND_ALIKE_PREFIX_LENGTH) return [];
		const prefix = normaliseWord(typedPrefix);
		const matches = new Map<string, Match>();
		for (const { wordId, cost } of this.languageData.soundIndex.findSoundAlikes(prefix)) {
			if (!this.isAllowed(wordId, options)) continue;
			const term = this.termIndex.getTerm(wordId);
			const score = scoreSoundAlike(scorer.scoreTerm(term, typedPrefix), cost, term.frequency);
			matches.set(term.word, { word: term.word, term, score });
		}
		for (const { normalisedText: word, text, boost } of findCustomSoundAlikes(
			options.customWords ?? [],
			prefix,
		)) {
			const score = scoreSoundAlike(boost, CUSTOM_SOUND_ALIKE_COST) + (matches.get(word)?.score ?? 0);
			matches.set(word, { word, text, score });
		}
		return [...matches.values()];
	}

	private getDisplayText(match: Match): string {
		if ("text" in match) return match.text;
		const displayWord = this.languageData.lexicon.getDisplayWord(match.term.wordId);
		return match.term.isPossessive ? `${displayWord}'s` : displayWord;
	}
}
