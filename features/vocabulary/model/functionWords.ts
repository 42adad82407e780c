function createWordSet(words: string): ReadonlySet<string> {
	return new Set(words.trim().split(/\s+/));
}

export const DETERMINERS = createWordSet(
	"a an the this these those its their his her our your my each every",
);

/** Words after which a noun phrase is an object, so the word that follows it is rarely its verb. */
export const OBJECT_MARKERS = createWordSet(`
	about above across against along among around at behind below beneath between by called during for from in inside
	into near of on onto outside over through towards toward under with within without
`);

const OTHER_FUNCTION_WORDS = createWordSet(`
	after again all almost already also although always am and another any are as away back be became because become
	becomes been before being both but can cannot could did do does doing done down either else enough etc even ever
	example few had has have having he hence here him himself herself how however i if include includes including
	instead is it itself just known least less like made make makes many may me might more most much must neither never
	no nor not now off often once one only or other others out own per perhaps quite rather same several shall she
	should since so some sometimes still such than that them themselves then there therefore they though three
	throughout thus to together too two four five six seven eight nine ten unless unlike until up upon us use used uses
	using very via was we well were what when where whereas whether which while who whom whose why will would yet you
`);

export function isFunctionWord(normalisedWord: string): boolean {
	return (
		DETERMINERS.has(normalisedWord) ||
		OBJECT_MARKERS.has(normalisedWord) ||
		OTHER_FUNCTION_WORDS.has(normalisedWord)
	);
}
