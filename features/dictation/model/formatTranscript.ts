import { matchCapitals } from "@/shared/text/insertion";
import { findSpokenCommand } from "./spokenCommands";

interface TranscriptContext {
	/** The text before the caret. */
	textBefore: string;
	/** Decides whether a word that the recogniser capitalised is normally lowercase. */
	isLowercaseWord(word: string): boolean;
}

// The rules look only a few words back, so the cost per word is constant.
const CONTEXT_LENGTH = 120;

/** Turns a recogniser's transcript into text: spoken punctuation becomes marks, and sentences get their capitals. */
export function formatTranscript(
	transcript: string,
	{ textBefore, isLowercaseWord }: TranscriptContext,
): string {
	// iOS converts "new paragraph" to line breaks by itself.
	const words = transcript.match(/\S+|\n\s*/g) ?? [];
	let text = "";
	let nextIndex = 0;
	for (const [index, word] of words.entries()) {
		if (index < nextIndex) continue;
		const context = `${textBefore.slice(-CONTEXT_LENGTH)} ${text.slice(-CONTEXT_LENGTH)} `;
		const command = word.startsWith("\n")
			? { mark: "\n", wordCount: 1 }
			: findSpokenCommand(words.slice(index, index + 2), context);
		if (command) {
			text += command.mark;
			nextIndex = index + command.wordCount;
			continue;
		}
		// A recogniser capitalises the first word after every pause, also in the middle of a sentence.
		const bareWord = index === 0 && isLowercaseWord(word) ? word.toLowerCase() : word;
		const separator = text === "" || text.endsWith("\n") ? "" : " ";
		text += separator + matchCapitals(bareWord, "", context);
	}
	return text;
}
