import { MeaningTable } from "../spelling/MeaningTable";
import { SoundIndex } from "../spelling/SoundIndex";
import { Lexicon } from "./Lexicon";
import { NgramModel } from "./NgramModel";
import { TopicModel } from "./TopicModel";

/** The files in assets/language, without their extension. */
export type LanguageFileName = "lexicon" | "ngrams" | "topics" | "sounds" | "meanings";

export interface LanguageData {
	lexicon: Lexicon;
	ngramModel: NgramModel;
	topicModel: TopicModel;
	soundIndex: SoundIndex;
	meanings: MeaningTable;
}

/** Wraps the files' bytes without copying them. Throws if a file is truncated. */
export function createLanguageData(getFileBytes: (name: LanguageFileName) => Uint8Array): LanguageData {
	const lexicon = new Lexicon(getFileBytes("lexicon"));
	return {
		lexicon,
		ngramModel: new NgramModel(getFileBytes("ngrams"), lexicon),
		topicModel: new TopicModel(getFileBytes("topics"), lexicon),
		soundIndex: new SoundIndex(getFileBytes("sounds"), lexicon),
		meanings: new MeaningTable(getFileBytes("meanings")),
	};
}
