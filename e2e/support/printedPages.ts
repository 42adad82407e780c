import { expect } from "@playwright/test";

/** Waits for the system print dialog, and returns the job that it received. */
export async function waitForPrintJob(app) {
	await expect.poll(async () => (await app.readOutput("printedHtml")).length).toBe(1);
	return (await app.readOutput("printedHtml"))[0];
}

/** Returns the words under each tab heading of a printed bar. */
export async function readPrintedTabs(app) {
	const { html } = await waitForPrintJob(app);
	return app.page.evaluate((source) => {
		const sections = new DOMParser().parseFromString(source, "text/html").querySelectorAll("section");
		return Object.fromEntries(
			Array.from(sections, (section) => [
				section.querySelector("h2").textContent,
				Array.from(section.querySelectorAll(".cell:not(:empty)"), (cell) => cell.textContent),
			]),
		);
	}, html);
}
