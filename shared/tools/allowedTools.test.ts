import { getAllowedTools } from "./allowedTools";

const allowed = { speech: true, prediction: false, spell: false, vocab: true, dictation: false };

describe("getAllowedTools", () => {
	it("restricts tools and bars during an active exam", () => {
		expect(getAllowedTools({ state: "active", allowed, allowedBarIds: ["bar-1"] })).toEqual({
			...allowed,
			isUnrestricted: false,
			allowedBarIds: ["bar-1"],
		});
	});

	it("allows every tool once the exam has ended", () => {
		expect(getAllowedTools({ state: "ended", allowed, allowedBarIds: [] })).toMatchObject({
			prediction: true,
			isUnrestricted: true,
			allowedBarIds: null,
		});
	});
});
