import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { gunzipSync } from "node:zlib";
import { tokeniseText } from "@/shared/lexicon/tokens";

const SOURCE_EXTENSION = ".txt.gz";

interface CorpusSource {
	/** The file name without its extension. */
	name: string;
	/** The source's text, as indexes into `Corpus.forms`. */
	formIds: Uint32Array;
}

export interface Corpus {
	/** Every distinct token, with its original capitals. */
	forms: string[];
	sources: CorpusSource[];
}

/** Tokenises every `.txt.gz` file in `corpusDirectory`. */
export function readCorpus(corpusDirectory: string): Corpus {
	const fileNames = readdirSync(corpusDirectory).filter((name) => name.endsWith(SOURCE_EXTENSION));
	if (fileNames.length === 0) throw new Error(`${corpusDirectory} contains no ${SOURCE_EXTENSION} file`);

	const formIdsByForm = new Map<string, number>();
	const sources = fileNames.sort().map((fileName) => {
		const text = gunzipSync(readFileSync(path.join(corpusDirectory, fileName))).toString();
		const formIds: number[] = [];
		for (const line of text.split("\n")) {
			for (const form of tokeniseText(line)) {
				const formId = formIdsByForm.get(form) ?? formIdsByForm.size;
				if (formId === formIdsByForm.size) formIdsByForm.set(form, formId);
				formIds.push(formId);
			}
		}
		return { name: path.basename(fileName, SOURCE_EXTENSION), formIds: Uint32Array.from(formIds) };
	});
	return { forms: [...formIdsByForm.keys()], sources };
}
