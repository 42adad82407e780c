import { Lexicon } from "./Lexicon";
import { NgramModel } from "./NgramModel";

/** The files in assets/language, without their extension. */
export type LanguageFileName = "lexicon" | "ngrams";

export interface LanguageData {
	lexicon: Lexicon;
	ngramModel: NgramModel;
}

/** Wraps the files' bytes without parsing them. Throws if a file is truncated. */
export function createLanguageData(getFileBytes: (name: LanguageFileName) => Uint8Array): LanguageData {
	const lexicon = new Lexicon(getFileBytes("lexicon"));
	return {
		lexicon,
		ngramModel: new NgramModel(getFileBytes("ngrams"), lexicon),
	};
}
