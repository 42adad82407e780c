import { EditorDriver } from "./support/EditorDriver";
import { expect, test } from "./support/fixtures";

test("a finished sentence is read back on its own", async ({ app, page }) => {
	const editor = new EditorDriver(app);
	await app.launchApp();
	await editor.createDocument();
	await editor.typeText("Cats\nThe cat sat. ");
	await expect.poll(() => app.getSpokenTexts()).toEqual(["The cat sat."]);
	await expect(page.getByText("Saved · 4 words")).toBeVisible();
});
