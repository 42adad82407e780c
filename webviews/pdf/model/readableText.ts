import { countWords, findWords } from "@/shared/text/words";
import type { Paragraph } from "./pageContent";

// A page of sums has no words, but more numbers than a letter-spaced paper code.
const MIN_NUMBER_COUNT = 10;
// These scripts put no spaces between words.
const UNSPACED_SCRIPT_PATTERN = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}]/u;

/** False for a scanned page, which can still carry a stray word or a stamped header. */
export function hasReadableText(paragraphs: Pick<Paragraph, "text" | "role">[]): boolean {
	const text = paragraphs
		.filter(({ role }) => role !== "marginal")
		.map((paragraph) => paragraph.text)
		.join(" ");
	return (
		findWords(text).length > 1 || countWords(text) >= MIN_NUMBER_COUNT || UNSPACED_SCRIPT_PATTERN.test(text)
	);
}
