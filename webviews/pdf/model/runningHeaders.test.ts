import { createPage, createRun } from "@/test/pdfPages";
import { markRunningHeaders } from "./runningHeaders";

test.each([
	["a repeated title", "Geography 2", "Geography 3", 30, "marginal"],
	["a page number", "2", "3", 970, "marginal"],
	["different text", "Volcanoes", "Earthquakes", 30, "body"],
	["repeated text outside the margins", "Show your working", "Show your working", 500, "body"],
	["a question number", "Question 2", "Question 3", 30, "body"],
	["a mark count", "[6 marks]", "[6 marks]", 970, "body"],
])("markRunningHeaders classifies %s", (_name, text, nextPageText, y, expectedRole) => {
	const page = markRunningHeaders(createPage([createRun(text, 0, y)]), [
		createPage([createRun(nextPageText, 0, y)]),
	]);
	expect(page.paragraphs[0].role).toBe(expectedRole);
});
