import { test } from "../support/serverFixtures";
import { WEBSITE_STATES } from "../support/website";
import { captureScreen } from "./captureScreen";

test("website", async ({ page, server }) => {
	for (const [name, openState] of Object.entries(WEBSITE_STATES)) {
		await openState(page, server);
		await captureScreen(page, `website-${name}`);
	}
});

test("website item previews", async ({ page, server }) => {
	for (const name of ["bar", "workspace"]) {
		await WEBSITE_STATES[name](page, server);
		const heading = page.getByRole("heading", { level: 2 }).first();
		await heading.evaluate((element) => element.scrollIntoView());
		await captureScreen(page, `website-${name}-preview`);
	}
});
