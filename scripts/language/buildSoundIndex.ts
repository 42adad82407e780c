import type { Lexicon } from "@/shared/lexicon/Lexicon";
import { writeSections } from "@/shared/lexicon/sectionFile";
import { SOUND_INDEX_LAYOUT, toSearchKey } from "@/shared/spelling/SoundIndex";
import { encodeTextTable } from "@/shared/spelling/textTable";
import { buildTrie } from "./buildTrie";
import { respellWord } from "./respelling";

/** Builds a trie of `keysByWordId`, without empty keys or blocked words. */
function indexKeys(lexicon: Lexicon, keysByWordId: string[]): Uint8Array {
	return buildTrie(
		keysByWordId
			.map((key, wordId) => ({ key, wordId, frequency: lexicon.getFrequency(wordId) }))
			.filter(({ key, wordId }) => key !== "" && !lexicon.isBlocked(wordId)),
	);
}

export function buildSoundIndex(lexicon: Lexicon): Uint8Array<ArrayBuffer> {
	const words = Array.from({ length: lexicon.wordCount }, (_, wordId) =>
		toSearchKey(lexicon.getWord(wordId)),
	);
	const respellings = words.map(respellWord);
	return writeSections(SOUND_INDEX_LAYOUT, {
		letterTrie: indexKeys(lexicon, words),
		soundTrie: indexKeys(lexicon, respellings),
		...encodeTextTable(respellings),
	});
}
