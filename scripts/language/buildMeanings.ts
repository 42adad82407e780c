import path from "node:path";
import { type Lexicon, NO_WORD } from "@/shared/lexicon/Lexicon";
import { writeSections } from "@/shared/lexicon/sectionFile";
import { encodeTexts } from "@/shared/lexicon/textTable";
import { removePossessive } from "@/shared/lexicon/wordForms";
import { MEANING_KINDS, MEANING_TABLE_LAYOUT, type Meaning } from "@/shared/spelling/MeaningTable";
import { findWords, normaliseWord } from "@/shared/text/words";
import { listRegularInflections } from "./inflections";
import { readTableRows, readWordList } from "./wordLists";
import { readSenses, type Sense } from "./wordNet";

const MAX_DEFINITION_LENGTH = 80;
/** The commonest sense is reliable when it has this share of the word's tagged uses. */
const MIN_SENSE_SHARE = 0.34;
/** No sense on another topic may come closer to it than this, as the two senses of "plant" do. */
const MAX_RIVAL_RATIO = 0.45;
/** A definition is no help if it uses a word rarer than this. */
const MIN_DEFINITION_WORD_FREQUENCY = 4e-7;
/** Words whose commonest sense in WordNet's tagged texts is not the usual one today. */
const DATED_WORDS = ["gay", "senior", "junior", "tablet", "mobile", "online", "web", "text"];
const QUALIFIER_PATTERN =
	/,? (especially|usually|typically|often|such as|as in|as by|including|e\.g\.)(?= ).*/;
const UNSUITABLE_PATTERN = new RegExp(`\\b(${readWordList("unsuitableStems.txt").join("|")})`, "i");

function readIrregularForms(): Map<string, Meaning> {
	const rows = readTableRows(path.join(__dirname, "data/irregularForms.tsv"), "\t");
	return new Map(
		(rows as [string, Meaning["kind"], string][]).map(([word, kind, text]) => [word, { kind, text }]),
	);
}

/** Keeps a gloss's first clause, without its examples, brackets and trailing qualifiers. */
function shortenGloss(gloss: string): string {
	const clause = gloss
		.replace(/\([^)]*\)/g, "")
		.replace(/[;:].*/, "")
		.replace(/\s+/g, " ")
		.trim();
	const shortClause = clause.replace(QUALIFIER_PATTERN, "");
	const isComplete =
		shortClause.split(" ").length >= 4 && !/\b(an?|the|and|or|but|is|are|that|of|with)$/.test(shortClause);
	return isComplete ? shortClause : clause;
}

function isPlainDefinition(lexicon: Lexicon, definition: string): boolean {
	if (definition.length > MAX_DEFINITION_LENGTH || !/^[\w ,'-]+$/.test(definition)) return false;
	return findWords(definition).every(({ text }) => {
		const wordId = lexicon.findWordId(removePossessive(normaliseWord(text)));
		return (
			wordId !== NO_WORD &&
			!lexicon.isBlocked(wordId) &&
			lexicon.getFrequency(wordId) >= MIN_DEFINITION_WORD_FREQUENCY
		);
	});
}

/** Each sense counts a little even when it was never tagged. */
function countUses(senses: Sense[]): number {
	return senses.reduce((total, sense) => total + sense.tagCount + 0.25, 0);
}

function findDefinition(lexicon: Lexicon, senses: Sense[]): Meaning | null {
	const [commonest] = senses;
	if (!commonest || commonest.hasUsageLabel || UNSUITABLE_PATTERN.test(commonest.gloss)) return null;
	const isDominant = commonest.tagCount > 0 && countUses([commonest]) >= MIN_SENSE_SHARE * countUses(senses);
	const hasRival = senses.some(
		({ partOfSpeech, topic, tagCount }) =>
			partOfSpeech === commonest.partOfSpeech &&
			topic !== commonest.topic &&
			tagCount > MAX_RIVAL_RATIO * commonest.tagCount,
	);
	if (senses.length > 1 && (hasRival || !isDominant)) return null;
	const text = shortenGloss(commonest.gloss);
	return isPlainDefinition(lexicon, text) ? { kind: "definition", text } : null;
}

/** Describes `word` as an inflection or by its own commonest sense, whichever reading is used more. */
function findMeaning(lexicon: Lexicon, sensesByLemma: Map<string, Sense[]>, word: string): Meaning | null {
	const getSenses = (lemma: string): Sense[] =>
		sensesByLemma.get(lemma)?.filter(({ isName }) => !isName) ?? [];
	const ownSenses = getSenses(word);
	const [inflection] = listRegularInflections(word)
		.map((form) => ({
			...form,
			useCount: countUses(getSenses(form.text).filter((sense) => sense.partOfSpeech === form.partOfSpeech)),
		}))
		.sort((first, second) => second.useCount - first.useCount);
	// A base's count covers all of its forms, so only a share of it belongs to this one.
	const isInflection = inflection !== undefined && inflection.useCount / 4 > countUses(ownSenses);
	return isInflection ? inflection : findDefinition(lexicon, ownSenses);
}

export function buildMeanings(lexicon: Lexicon): Uint8Array<ArrayBuffer> {
	const sensesByLemma = readSenses();
	const irregularForms = readIrregularForms();
	const skippedWords = new Set([...readWordList("functionWords.txt"), ...DATED_WORDS]);
	const meanings = Array.from({ length: lexicon.wordCount }, (_, wordId) => {
		const word = lexicon.getWord(wordId);
		if (skippedWords.has(word) || lexicon.isBlocked(wordId) || lexicon.getDisplayWord(wordId) !== word)
			return null;
		if (UNSUITABLE_PATTERN.test(word)) return null;
		const meaning = irregularForms.get(word) ?? findMeaning(lexicon, sensesByLemma, word);
		return meaning && !lexicon.isBlocked(lexicon.findWordId(meaning.text)) ? meaning : null;
	});
	return writeSections(MEANING_TABLE_LAYOUT, {
		kinds: Uint8Array.from(meanings, (meaning) => MEANING_KINDS.indexOf(meaning?.kind ?? "definition")),
		...encodeTexts(meanings.map((meaning) => meaning?.text ?? "")),
	});
}
