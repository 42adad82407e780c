const EARLIER_TEXT_LENGTH = 2200;
const LATER_TEXT_LENGTH = 400;
const ANCHOR_LENGTH = 60;

/**
 * Returns the bounded part of a document that the predictor adapts to: some of the paragraphs after the caret,
 * then the text up to the caret. `documentText` may lag behind typing, so the caret is located by the oldest
 * characters of `textBeforeCaret`, and the newest ones come from `textBeforeCaret` itself.
 */
export function getAdaptationText(documentText: string, textBeforeCaret: string): string {
	const anchorOffset = documentText.indexOf(textBeforeCaret.slice(0, ANCHOR_LENGTH));
	if (anchorOffset === -1) return textBeforeCaret;
	const earlierText = documentText.slice(Math.max(0, anchorOffset - EARLIER_TEXT_LENGTH), anchorOffset);
	const paragraphEnd = documentText.indexOf("\n", anchorOffset + textBeforeCaret.length);
	const laterText =
		paragraphEnd === -1 ? "" : `${documentText.slice(paragraphEnd + 1, paragraphEnd + LATER_TEXT_LENGTH)}\n`;
	return laterText + earlierText + textBeforeCaret;
}
