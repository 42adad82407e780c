import type { TextRange } from "../text/words";

export interface SpellingIssue {
	/** A confusable is correctly spelled, but its context favours another word. */
	kind: "misspelling" | "confusable";
	/** Issues with equal keys are ignored together. */
	key: string;
}

export type LocatedIssue = SpellingIssue & TextRange;

/** A word, or a word split in two, with bounded text on each side. */
export interface WordInContext {
	text: string;
	textBefore: string;
	textAfter: string;
}

export interface SelectedWord extends WordInContext {
	/** Null for a word that is not underlined. */
	issue: SpellingIssue | null;
	/** The number of underlined words from this one onwards, or null outside a review. */
	remainingCount: number | null;
}

export type SpellingCommand =
	/** Turns checking on or off. Turning it on again rechecks the whole text. */
	| { type: "setSpellingEnabled"; isEnabled: boolean }
	| { type: "setSpellingIssues"; requestId: number; issues: LocatedIssue[] }
	| { type: "countSpellingIssues" }
	/** Selects each underlined word in turn. The next three commands end the selection and advance a review. */
	| { type: "startSpellingReview" }
	| { type: "replaceSelectedWord"; text: string }
	| { type: "acceptSelectedWord" }
	| { type: "skipSelectedWord" }
	| { type: "cancelSpellingSelection" };

export type SpellingEvent =
	/** Asks for the issues that start inside `range`. The rest of `text` is context. */
	| { type: "spellingCheckRequested"; requestId: number; text: string; range: TextRange }
	| { type: "spellingIssuesCounted"; issueCount: number }
	| { type: "spellingWordSelected"; word: SelectedWord; hadFocus: boolean }
	| { type: "spellingSelectionEnded" }
	| { type: "spellingReviewFinished"; issueCount: number };
