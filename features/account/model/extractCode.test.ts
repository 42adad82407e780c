import { extractCode } from "./extractCode";

it.each([
	["12", "12"],
	["123 456", "123456"],
	[" 123-456\n", "123456"],
	["１２３４５６", "123456"],
	["1234567", "123456"],
	["For 10 minutes, your code is 654321.", "654321"],
	["code", ""],
])("extractCode(%j) returns %j", (input, expectedCode) => {
	expect(extractCode(input)).toBe(expectedCode);
});
