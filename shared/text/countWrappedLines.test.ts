import { countWrappedLines } from "./countWrappedLines";

const METRICS = { lineWidth: 7, spaceWidth: 1, measureWord: (word) => word.length };

test.each([
	["", 1],
	["hot ash", 1],
	["hot lava", 2],
	["a pyroclastic", 3],
	["pyroclastic is", 2],
])("countWrappedLines wraps %j into %i lines", (paragraph, expectedCount) => {
	expect(countWrappedLines(paragraph, METRICS)).toBe(expectedCount);
});
