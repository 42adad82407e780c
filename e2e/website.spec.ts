import { createUniqueEmail } from "@/server/test/requests";
import { findAccessibilityViolations } from "./support/findAccessibilityViolations";
import { expect } from "./support/fixtures";
import { test } from "./support/serverFixtures";
import { submitDeletionCode, submitDeletionEmail, WEBSITE_STATES } from "./support/website";

function getTileTitles(page) {
	return page.getByRole("heading", { level: 3 });
}

async function submitSearch(page, query) {
	await page.getByRole("searchbox").fill(query);
	await page.getByRole("button", { name: "Search" }).click();
}

test("a misspelt search leads to an item whose link opens the app", async ({ page, server }) => {
	await page.goto(server.url);
	await submitSearch(page, "volcanos");
	await page.getByRole("link", { name: "Volcanoes" }).click();
	const appLink = page.getByRole("link", { name: "Add to Penlight" });
	await expect(appLink).toHaveAttribute("href", "penlight://library/vb-volcanoes");
});

test("a bar's page lists all its words", async ({ page, server }) => {
	const { tabs } = await server.getJson("/files/vb-volcanoes.json");
	await page.goto(`${server.url}/items/vb-volcanoes`);
	await expect(page.getByRole("listitem")).toHaveText(tabs.flatMap((tab) => tab.words));
});

test("filters and a search combine", async ({ page, server }) => {
	await page.goto(server.url);
	await page.getByRole("link", { name: "Workspaces" }).click();
	await submitSearch(page, "cells");
	await page.getByRole("link", { name: "Science", exact: true }).click();
	await expect(getTileTitles(page)).toHaveText(["Parts of a cell"]);
});

test("Next page continues the list", async ({ page, server }) => {
	const expectedItems = await server.getJson("/library?limit=2&offset=2");
	await page.goto(`${server.url}/?limit=2`);
	await page.getByRole("link", { name: "Next page" }).click();
	await expect(getTileTitles(page)).toHaveText(expectedItems.map((item) => item.title));
});

test("markup in a search shows as typed", async ({ page, server }) => {
	await page.goto(server.url);
	await submitSearch(page, '"><b>magma &amp;');
	await expect(page.getByRole("heading", { level: 2 })).toContainText('"><b>magma &amp;');
});

test("the mailed code deletes an account", async ({ page, server }) => {
	const email = createUniqueEmail();
	await server.signIn(email);
	await submitDeletionEmail(page, server, email);
	await submitDeletionCode(page, server.inbox.getLatestCode(email));
	await expect(page.getByRole("heading", { name: "Your account is deleted" })).toBeVisible();
	expect(await server.queryDatabase("select id from accounts where email = $1", [email])).toEqual([]);
});

test("a wrong code keeps the account", async ({ page, server }) => {
	const email = createUniqueEmail();
	await server.signIn(email);
	await submitDeletionEmail(page, server, email);
	await submitDeletionCode(page, server.inbox.getLatestCode(email) === "000000" ? "000001" : "000000");
	await expect(page.getByRole("alert")).toHaveText("That code didn't work");
	expect(await server.queryDatabase("select id from accounts where email = $1", [email])).toHaveLength(1);
});

test("Send a new code mails another code", async ({ page, server }) => {
	const email = createUniqueEmail();
	await submitDeletionEmail(page, server, email);
	await page.getByRole("button", { name: "Send a new code" }).click();
	await expect.poll(() => server.inbox.messages.filter((mail) => mail.recipient === email)).toHaveLength(2);
});

for (const colorScheme of ["light", "dark"]) {
	test(`every page passes axe-core in the ${colorScheme} theme`, async ({ page, server }) => {
		await page.emulateMedia({ colorScheme });
		for (const [name, openState] of Object.entries(WEBSITE_STATES)) {
			await openState(page, server);
			expect.soft(await findAccessibilityViolations(page), name).toEqual([]);
		}
	});
}

test("every page fits a small phone with text at 200%", async ({ page, server }) => {
	await page.setViewportSize({ width: 360, height: 640 });
	for (const [name, openState] of Object.entries(WEBSITE_STATES)) {
		await openState(page, server);
		const contentWidth = await page.evaluate(() => {
			document.documentElement.style.fontSize = "200%";
			return document.documentElement.scrollWidth;
		});
		expect.soft(contentWidth, name).toBe(360);
	}
});
