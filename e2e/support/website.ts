import { createUniqueEmail } from "@/server/test/requests";

export async function submitDeletionEmail(page, server, email) {
	await page.goto(`${server.url}/delete-account`);
	await page.getByLabel("Email").fill(email);
	await page.getByRole("button", { name: "Email me a code" }).click();
	await page.waitForLoadState();
}

export async function submitDeletionCode(page, code) {
	await page.getByLabel("6-digit code").fill(code);
	await page.getByRole("button", { name: "Delete my account" }).click();
	await page.waitForLoadState();
}

function createPathOpener(path) {
	return (page, server) => page.goto(`${server.url}${path}`);
}

/** A function that opens each page and state of the website, by name. */
export const WEBSITE_STATES = {
	browse: createPathOpener("/"),
	search: createPathOpener("/?q=erthkwake&subject=Geography"),
	"second-page": createPathOpener("/?limit=2&offset=2"),
	"no-results": createPathOpener("/?q=xyzzy"),
	bar: createPathOpener("/items/vb-volcanoes"),
	workspace: createPathOpener("/items/ws-essay-plan"),
	"not-found": createPathOpener("/items/vb-missing"),
	credits: createPathOpener("/credits"),
	"delete-email": createPathOpener("/delete-account"),
	"delete-invalid-email": (page, server) => submitDeletionEmail(page, server, "name@example"),
	"delete-wrong-code": async (page, server) => {
		await submitDeletionEmail(page, server, createUniqueEmail());
		await submitDeletionCode(page, "123");
	},
	deleted: async (page, server) => {
		const email = createUniqueEmail();
		await submitDeletionEmail(page, server, email);
		await submitDeletionCode(page, server.inbox.getLatestCode(email));
	},
};
