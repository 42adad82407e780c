import type { Lexicon } from "@/shared/lexicon/Lexicon";
import { writeSections } from "@/shared/lexicon/sectionFile";
import { encodeTexts } from "@/shared/lexicon/textTable";
import { scorePrior } from "@/shared/spelling/priorScore";
import { SOUND_INDEX_LAYOUT } from "@/shared/spelling/SoundIndex";
import { toSearchKey } from "@/shared/spelling/WordMatcher";
import { buildSkeletonIndex } from "./buildSkeletonIndex";
import { buildTrie } from "./buildTrie";
import { respellWord } from "./respelling";

/** Builds sounds.bin. Its indexes leave out blocked words. */
export function buildSoundIndex(lexicon: Lexicon): Uint8Array<ArrayBuffer> {
	const words = Array.from({ length: lexicon.wordCount }, (_, wordId) => {
		const spelling = toSearchKey(lexicon.getWord(wordId));
		return { wordId, spelling, respelling: respellWord(spelling), frequency: lexicon.getFrequency(wordId) };
	});
	const indexedWords = words.filter(({ wordId, spelling }) => spelling !== "" && !lexicon.isBlocked(wordId));
	return writeSections(SOUND_INDEX_LAYOUT, {
		skeletonIndex: buildSkeletonIndex(
			indexedWords.map(({ wordId, spelling, respelling }) => ({
				wordId,
				keys: [spelling, respelling].filter(Boolean),
				priorScore: scorePrior(lexicon, [wordId]),
			})),
		),
		letterTrie: buildTrie(indexedWords.map((word) => ({ ...word, key: word.spelling }))),
		soundTrie: buildTrie(
			indexedWords.filter((word) => word.respelling).map((word) => ({ ...word, key: word.respelling })),
		),
		...encodeTexts(words.map((word) => word.respelling)),
	});
}
