import { writeFileSync } from "node:fs";
import path from "node:path";
import { Lexicon } from "@/shared/lexicon/Lexicon";
import { buildLexicon } from "./buildLexicon";
import { buildMeanings } from "./buildMeanings";
import { buildNgramModel } from "./buildNgramModel";
import { buildSoundIndex } from "./buildSoundIndex";
import { buildTopicModel } from "./buildTopicModel";
import { readCorpus } from "./corpus";
import { LANGUAGE_DIRECTORY } from "./readLanguageData";

function writeLanguageFile(fileName: string, bytes: Uint8Array): Uint8Array {
	writeFileSync(path.join(LANGUAGE_DIRECTORY, fileName), bytes);
	console.log(`${fileName}: ${(bytes.length / 1e6).toFixed(2)} MB`);
	return bytes;
}

async function buildLanguageData(corpusDirectory: string): Promise<void> {
	const corpus = readCorpus(corpusDirectory);
	const lexicon = new Lexicon(writeLanguageFile("lexicon.bin", await buildLexicon(corpus, corpusDirectory)));
	writeLanguageFile("ngrams.bin", buildNgramModel(corpus, lexicon));
	writeLanguageFile("topics.bin", buildTopicModel(corpus, lexicon));
	writeLanguageFile("sounds.bin", buildSoundIndex(lexicon));
	writeLanguageFile("meanings.bin", buildMeanings(lexicon));
}

const corpusDirectory = process.argv[2];
if (corpusDirectory) {
	void buildLanguageData(corpusDirectory);
} else {
	console.error("Usage: npm run build:language -- CORPUS_DIRECTORY");
	process.exitCode = 1;
}
