import { formatListNumber } from "./listNumbers";

test.each([
	[7, null, "7"],
	[26, "a", "z"],
	[28, "A", "AB"],
	[49, "i", "xlix"],
	[1994, "I", "MCMXCIV"],
	[0, "a", "0"],
])("formatListNumber(%d, %s) is %s", (number, type, expectedLabel) => {
	expect(formatListNumber(number, type)).toBe(expectedLabel);
});
