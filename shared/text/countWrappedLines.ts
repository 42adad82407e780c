interface LineMetrics {
	lineWidth: number;
	spaceWidth: number;
	measureWord(word: string): number;
}

/** Wraps at spaces, and inside a word that is wider than the line. An empty paragraph has one line. */
export function countWrappedLines(
	paragraph: string,
	{ lineWidth, spaceWidth, measureWord }: LineMetrics,
): number {
	let lineCount = 1;
	let usedWidth = 0;
	for (const word of paragraph.split(" ")) {
		const wordWidth = measureWord(word);
		if (usedWidth > 0 && usedWidth + wordWidth > lineWidth) {
			lineCount++;
			usedWidth = 0;
		}
		const breakCount = Math.max(0, Math.ceil(wordWidth / lineWidth) - 1);
		lineCount += breakCount;
		usedWidth += wordWidth - breakCount * lineWidth + spaceWidth;
	}
	return lineCount;
}
