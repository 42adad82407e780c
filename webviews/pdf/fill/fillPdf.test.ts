import { readFileSync } from "node:fs";
import { degrees, PDFDocument } from "@cantoo/pdf-lib";
import messages from "@/locales/en/reader.json";
import { createFormPdf } from "@/test/pdfFixtures";
import { fillPdf } from "./fillPdf";
import { getBoxFrame } from "./frames";

const FONT_BYTES = new Uint8Array(readFileSync(require.resolve("dejavu-fonts-ttf/ttf/DejaVuSans.ttf")));
const LONG_ANSWER = "The ash makes the soil fertile. ".repeat(200);

async function fillForm(fieldValues, editForm = () => {}) {
	const form = await PDFDocument.load(await createFormPdf());
	editForm(form);
	const request = { fieldValues, answerBoxes: [], labels: messages.filledPdf };
	const { bytes, missingCharacters } = await fillPdf(
		await form.save({ updateFieldAppearances: false }),
		FONT_BYTES,
		request,
	);
	const pdf = await PDFDocument.load(bytes);
	return { pdf, missingCharacters, getText: (name) => pdf.getForm().getTextField(name).getText() };
}

test("writes characters outside the standard fonts", async () => {
	expect((await fillForm({ boundary: "π ≤ ł" })).getText("boundary")).toBe("π ≤ ł");
});

test("refers from a long answer's field to the extra pages", async () => {
	expect((await fillForm({ reasons: LONG_ANSWER })).getText("reasons")).toMatch(/^The ash.*long\sanswer\s1/s);
});

test("adds as many pages as a long answer needs", async () => {
	expect((await fillForm({ reasons: LONG_ANSWER })).pdf.getPageCount()).toBe(4);
});

test("reports each character that the font lacks once", async () => {
	expect((await fillForm({ boundary: "🌋\uFE0F 火 🌋\te\u0301" })).missingCharacters).toEqual(["🌋", "火"]);
});

test.each([
	["an owner password", (pdf) => pdf.encrypt({ ownerPassword: "owner", userPassword: "" })],
	["a rich-text field", (pdf) => pdf.getForm().getTextField("boundary").enableRichFormatting()],
	["a maximum length below the answer's", (pdf) => pdf.getForm().getTextField("boundary").setMaxLength(4)],
])("fills a form with %s", async (_name, editForm) => {
	expect((await fillForm({ boundary: "Destructive" }, editForm)).getText("boundary")).toBe("Destructive");
});

test.each([
	[0, { x: 0, y: 150, width: 50, height: 50 }],
	[90, { x: 0, y: 0, width: 25, height: 100 }],
	[180, { x: 50, y: 0, width: 50, height: 50 }],
	[270, { x: 75, y: 100, width: 25, height: 100 }],
])("getBoxFrame maps the top left of a page rotated by %d degrees", async (angle, expectedFrame) => {
	const page = (await PDFDocument.create()).addPage([100, 200]);
	page.setRotation(degrees(angle));
	expect(getBoxFrame(page, { x: 0, y: 0, w: 0.5, h: 0.25 })).toMatchObject(expectedFrame);
});
