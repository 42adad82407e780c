/** @jest-environment jsdom */
import { createPageLayout } from "../../printing/paper";
import { createBarHtml } from "./createBarHtml";

const STYLE = { page: createPageLayout("a4", "portrait", 36), fontSize: 13, characterWidthEm: 0.52 };
const MARKUP = '<b>&amp;"';

function renderBar(overrides) {
	const bar = {
		title: "Volcanoes",
		tabs: [{ name: "Inside", colour: "#FFB98A", words: ["magma"] }],
		...overrides,
	};
	return new DOMParser().parseFromString(createBarHtml(bar, STYLE, ""), "text/html");
}

describe("createBarHtml", () => {
	it.each(["h1", "h2", ".cell", "footer span"])("prints markup as typed in %s", (selector) => {
		const page = renderBar({
			title: MARKUP,
			subject: MARKUP,
			tabs: [{ name: MARKUP, colour: "#FFB98A", words: [MARKUP] }],
		});
		expect(page.querySelector(selector).textContent).toBe(MARKUP);
	});

	it("writes no markup from a malformed colour", () => {
		const page = renderBar({ tabs: [{ name: "Inside", colour: '"><b>', words: ["magma"] }] });
		expect(page.querySelector("b")).toBeNull();
	});

	it("names a library bar's subject and age band in the footer", () => {
		const page = renderBar({ subject: "Geography", ageBand: "11-14" });
		expect(page.querySelector("footer span").textContent).toBe("Geography · Ages 11–14");
	});
});
