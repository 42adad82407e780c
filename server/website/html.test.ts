import { html } from "./html";

describe("html", () => {
	it.each([
		["escapes text", '<b>&"', "&lt;b&gt;&amp;&quot;"],
		["keeps nested markup", html`<b>bold</b>`, "<b>bold</b>"],
		["joins an array", [html`<br>`, "<"], "<br>&lt;"],
		["keeps zero", 0, "0"],
		["omits false and undefined", [false, undefined], ""],
	])("%s", (_behaviour, value, expectedMarkup) => {
		expect(html`<p>${value}</p>`.markup).toBe(`<p>${expectedMarkup}</p>`);
	});
});
