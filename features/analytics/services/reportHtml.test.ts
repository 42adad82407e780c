import { summariseWriting } from "../model/writingSummary";
import { renderReportHtml } from "./reportHtml";

describe("renderReportHtml", () => {
	it("keeps markup in a name or a title as text", () => {
		const summary = { id: "document-1", title: "<i>Essay", updatedAt: 0, ...summariseWriting([]) };
		const suggestion = { verdict: "insufficient", reason: "fewWords", change: null };
		const html = renderReportHtml(
			{ learnerName: "<i>B", printedAt: 0, summary, suggestion, trend: [summary] },
			{ width: 595, height: 842, margin: 48 },
			"",
		);
		expect(html.match(/<i>|&lt;i&gt;\w+/g)).toEqual(["&lt;i&gt;B", "&lt;i&gt;Essay", "&lt;i&gt;Essay"]);
	});
});
