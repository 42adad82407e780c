const FIRST_ACCENTED_LATIN_CODE = 0xc0;
const LAST_ACCENTED_LATIN_CODE = 0x17f;

function foldCharacter(character: string): string {
	return character === "’" ? "'" : character.normalize("NFD").replace(/\p{M}/gu, "").toLowerCase();
}

const VARIANT_CHARACTERS = Array.from(
	{ length: LAST_ACCENTED_LATIN_CODE - FIRST_ACCENTED_LATIN_CODE + 1 },
	(_, index) => String.fromCharCode(FIRST_ACCENTED_LATIN_CODE + index),
).concat("’");

function createCharacterPattern(character: string): string {
	if ("*?[".includes(character)) return `[${character}]`;
	if (!/[\p{L}'’]/u.test(character)) return character;
	const baseCharacter = foldCharacter(character);
	const variants = VARIANT_CHARACTERS.filter((variant) => foldCharacter(variant) === baseCharacter);
	return `[${character}${baseCharacter}${baseCharacter.toUpperCase()}${variants.join("")}]`;
}

/**
 * Returns one SQLite GLOB pattern per word of `query`, ignoring case, accents and apostrophe style.
 * LIKE folds the case of ASCII letters only.
 */
export function createSearchPatterns(query: string): string[] {
	const words = query.normalize("NFC").match(/\S+/g) ?? [];
	return words.map((word) => `*${Array.from(word, createCharacterPattern).join("")}*`);
}
