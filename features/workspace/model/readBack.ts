import type { Settings } from "@/shared/settings/settings";
import { extractCompletedSentence } from "@/shared/text/sentences";
import { hasAlphanumeric } from "@/shared/text/words";

/** Returns what to speak now that an addition has ended `textBeforeCaret`: a completed sentence, a word or nothing. */
export function getReadBackText(
	textBeforeCaret: string,
	{ readBack, speakEachWord }: Pick<Settings, "readBack" | "speakEachWord">,
): string | null {
	const sentence = readBack ? extractCompletedSentence(textBeforeCaret) : null;
	if (sentence) return sentence.text;
	const word = speakEachWord ? /(\S+)\s$/.exec(textBeforeCaret)?.[1] : undefined;
	return word && hasAlphanumeric(word) ? word : null;
}
