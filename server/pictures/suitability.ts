import { readFileSync } from "node:fs";
import path from "node:path";
import profanities from "naughty-words/en.json";
import type { IconSetName } from "../iconSets";
import { splitWords } from "../search/words";
import type { Emoji } from "./pictureSets";

/** Returns the lines of a file in data/, without blank lines and # comments. */
function readList(fileName: string): string[] {
	return readFileSync(path.join(__dirname, "data", fileName), "utf8")
		.split("\n")
		.map((line) => line.trim())
		.filter((line) => line !== "" && !line.startsWith("#"));
}

const BLOCKED_EMOJI = new Set(readList("blocked-openmoji.txt"));
const BLOCKED_QUERY_WORDS = new Set([...profanities, ...readList("blocked-query-words.txt")]);

export function isSuitableEmoji({ group, subgroups, annotation }: Emoji): boolean {
	return !BLOCKED_EMOJI.has(`${group}/${subgroups}`) && !BLOCKED_EMOJI.has(annotation);
}

/** The icon sets were drawn for games and clinics, so only listed icons are offered. */
export function readAllowedIcons(setName: IconSetName): { name: string; keywords: string }[] {
	return readList(`allowed-${setName}.txt`).map((line) => {
		const [name = "", keywords = ""] = line.split(":");
		return { name, keywords };
	});
}

/** Spelling correction would otherwise answer a slur or a search for self-harm with some similar word's picture. */
export function isSuitableQuery(query: string): boolean {
	return splitWords(query)
		.flatMap((word) => [word, word.replace(/s$/, ""), word.replace(/oes$/, "o")])
		.every((word) => !BLOCKED_QUERY_WORDS.has(word));
}
