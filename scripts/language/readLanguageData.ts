import { readFileSync } from "node:fs";
import path from "node:path";
import { createLanguageData, type LanguageData } from "@/shared/lexicon/languageData";

export const LANGUAGE_DIRECTORY = path.join(__dirname, "../../assets/language");

export function readLanguageFile(fileName: string): Uint8Array<ArrayBuffer> {
	return new Uint8Array(readFileSync(path.join(LANGUAGE_DIRECTORY, fileName)));
}

/** Reads the committed language data in Node, for tests, benchmarks and build steps. */
export function readLanguageData(): LanguageData {
	return createLanguageData((name) => readLanguageFile(`${name}.bin`));
}
