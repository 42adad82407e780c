const POSSESSIVE_SUFFIX = "'s";

export function removePossessive(normalisedWord: string): string {
	return normalisedWord.endsWith(POSSESSIVE_SUFFIX)
		? normalisedWord.slice(0, -POSSESSIVE_SUFFIX.length)
		: normalisedWord;
}

export function startsWithCapital(word: string): boolean {
	const initial = word.charAt(0);
	return initial !== initial.toLowerCase();
}
