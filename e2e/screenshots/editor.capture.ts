import { readFileSync } from "node:fs";
import { insertPicture } from "@/db/repositories/media";
import { getItemDirectory } from "@/shared/data/storagePaths";
import { seedDocument } from "@/test/seedRecords";
import { EditorDriver } from "../support/EditorDriver";
import { test } from "../support/fixtures";
import { captureScreen } from "./captureScreen";

const ESSAY_TEXT =
	"Deep under the ground it is so hot that rock melts. This melted rock is called magma. It rises through the crust and the pre";

function createNode(type, ...content) {
	return {
		type,
		content: content.map((child) => (typeof child === "string" ? { type: "text", text: child } : child)),
	};
}

function createContainers(type, texts) {
	return texts.map((text) => createNode(type, createNode("paragraph", text)));
}

async function seedFormattedDocument(storage) {
	const body = createNode(
		"doc",
		{ ...createNode("heading", "Volcanic gases"), attrs: { level: 1 } },
		createNode(
			"paragraph",
			{ type: "picture", attrs: { pictureId: "picture-1" } },
			" Most of it is ",
			{ type: "text", text: "water", marks: [{ type: "highlight" }] },
			" and CO",
			{ type: "text", text: "2", marks: [{ type: "subscript" }] },
		),
		{
			...createNode("orderedList", ...createContainers("listItem", ["Collect it", "Test it"])),
			attrs: { type: "a" },
		},
		createNode(
			"table",
			createNode("tableRow", ...createContainers("tableHeader", ["Gas", "Share"])),
			createNode("tableRow", ...createContainers("tableCell", ["Steam", "70%"])),
		),
	);
	const title = "Volcanic gases and how scientists collect them safely";
	const { id, profileId } = seedDocument(storage, { title, body });
	const imagePath = `${getItemDirectory(profileId, id)}/picture-1.png`;
	await storage.fileStore.writeBytes(imagePath, readFileSync("assets/icon.png"));
	insertPicture(storage.database, {
		id: "picture-1",
		documentId: id,
		imagePath,
		mimeType: "image/png",
		width: 56,
		height: 56,
	});
	return title;
}

test("writing", async ({ app, page }) => {
	const editor = new EditorDriver(app);
	await app.launchApp({ settings: { rate: 0.5 } });
	await editor.createDocument();
	await captureScreen(page, "editor-new");
	await app.tapButtons("Formatting", "Heading");
	await app.getButton("Heading 1").waitFor();
	await editor.typeText("Why volcanoes erupt");
	await captureScreen(page, "editor-formatting");
	await app.tapButtons("Formatting");
	await editor.typeText("\n");
	await page.keyboard.insertText(ESSAY_TEXT);
	await editor.frame.locator(".spoken-word").waitFor();
	await captureScreen(page, "editor-read-back");
	await app.tapButtons("Menu");
	await app.getButton("Find and replace").waitFor();
	await captureScreen(page, "editor-menu");
	await app.tapButtons("Find and replace");
	await page.getByRole("textbox", { name: "Find" }).fill("rock");
	await page.getByText("1 of 2").waitFor();
	await captureScreen(page, "editor-find");
});

test("formatted document and a failed save", async ({ app, page }) => {
	const editor = new EditorDriver(app);
	await app.openItem(await app.launchApp({ seed: seedFormattedDocument }));
	await editor.frame.locator("img[src]").waitFor();
	await captureScreen(page, "editor-formatted");
	await app.queryDatabase(
		"CREATE TRIGGER failWrites BEFORE UPDATE ON documents BEGIN SELECT RAISE(FAIL, 'full'); END",
	);
	await editor.focusEnd();
	await editor.typeText(" or more");
	await app.getButton("Retry").waitFor();
	await captureScreen(page, "editor-save-failed");
});

test("large text on a dark page, and a phone in landscape", async ({ app, page }) => {
	const editor = new EditorDriver(app);
	await app.launchApp({
		seed: (storage) => seedDocument(storage, { text: ESSAY_TEXT }),
		settings: { font: "openDyslexic", fontSize: 30, textColour: "#F3F4F0", bgColour: "#1A1D23" },
	});
	await app.openItem("Essay");
	await editor.focusEnd();
	await captureScreen(page, "editor-large-text");
	await page.setViewportSize({ width: 844, height: 390 });
	await captureScreen(page, "editor-landscape");
});
