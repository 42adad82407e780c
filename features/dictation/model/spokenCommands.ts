interface SpokenCommand {
	mark: string;
	/** The number of words that the command occupies. */
	wordCount: number;
}

const MARKS_BY_PHRASE = new Map([
	["full stop", "."],
	["period", "."],
	["comma", ","],
	["question mark", "?"],
	["exclamation mark", "!"],
	["exclamation point", "!"],
	["new paragraph", "\n"],
]);

function createWordSet(words: string): Set<string | undefined> {
	return new Set(words.split(/\s+/));
}

/** After one of these, any command phrase is a noun: "came to a full stop". */
const DETERMINERS = createWordSet("a an the another every my your its our their");

const ERA_NAMES = createWordSet(
	`tudor stuart norman saxon anglo-saxon viking roman medieval elizabethan jacobean georgian regency victorian edwardian
	renaissance restoration colonial interwar post-war postwar pre-war weimar neolithic cambrian carboniferous triassic
	jurassic cretaceous glacial interglacial gestation incubation orbital menstrual refractory probationary`,
);

/** These can also end a sentence, so they modify "period" only inside a noun phrase: "a long period", "it was long period". */
const PERIOD_MODIFIERS = createWordSet(
	`long short brief longer shorter extended same whole entire first second third fourth fifth sixth last next final early
	earlier late later modern romantic classical historical difficult important busy quiet dry free time trial notice
	exam study rest waiting cooling-off grace holiday christmas transition recovery`,
);
const NOUN_PHRASE_STARTS = new Set([...DETERMINERS, ...createWordSet("this that his her during")]);
const PREPOSITIONS = createWordSet("in during throughout over within from of for after before");

/** These continue a sentence about a period far more often than they start a new one. */
const PERIOD_CONTINUATIONS = createWordSet(
	"of was is had has began begins started starts ended ends lasted lasts saw between which called known drama pain pains",
);

/** `precedingWords` holds the earlier words of the sentence, lowercase and nearest first. */
function isPeriodNoun(precedingWords: readonly string[], nextWord: string | undefined): boolean {
	const [previousWord, secondPreviousWord] = precedingWords;
	if (ERA_NAMES.has(previousWord) || PERIOD_CONTINUATIONS.has(nextWord)) return true;
	if (previousWord === "this" || previousWord === "that")
		return secondPreviousWord === undefined || PREPOSITIONS.has(secondPreviousWord);
	const phraseStart = precedingWords.find((word) => !PERIOD_MODIFIERS.has(word) && word !== "very");
	return (
		PERIOD_MODIFIERS.has(previousWord) && NOUN_PHRASE_STARTS.has(phraseStart) && !isTimeIdiom(precedingWords)
	);
}

/** "a long time" and "all the time" end sentences, unlike "this time period". */
function isTimeIdiom([previousWord, secondPreviousWord]: readonly string[]): boolean {
	return previousWord === "time" && secondPreviousWord !== "this" && secondPreviousWord !== "that";
}

/** Returns the command that `words` starts with, unless `textBefore` and the next word show that it is ordinary speech. */
export function findSpokenCommand(words: readonly string[], textBefore: string): SpokenCommand | null {
	const clause = textBefore.split(/[.,?!\n]/).at(-1) ?? "";
	const precedingWords = (clause.toLowerCase().match(/\S+/g) ?? []).reverse();
	if (DETERMINERS.has(precedingWords[0])) return null;
	for (const wordCount of [1, 2]) {
		const phrase = words.slice(0, wordCount).join(" ").toLowerCase();
		const mark = MARKS_BY_PHRASE.get(phrase);
		if (mark)
			return phrase === "period" && isPeriodNoun(precedingWords, words[1]) ? null : { mark, wordCount };
	}
	return null;
}
