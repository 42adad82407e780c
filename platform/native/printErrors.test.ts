import { isPrintCancellation } from "./printErrors";

describe("isPrintCancellation", () => {
	it.each([
		["ERR_PRINT_INCOMPLETE", true],
		["ERR_PDF_NOT_RENDERED", false],
	])("maps code %s to %s", (code, expected) => {
		expect(isPrintCancellation(Object.assign(new Error("Print failed"), { code }))).toBe(expected);
	});
});
