import { degrees, PDFDocument } from "@cantoo/pdf-lib";
import { appendPages } from "./appendPages";

const PORTRAIT = { width: 595, height: 842 };
const LANDSCAPE = { width: 842, height: 595 };

test.each([
	["a blank Letter page", (pdf) => pdf.addPage([612, 792]), PORTRAIT],
	["a landscape page", (pdf) => pdf.addPage([1191, 842]).drawText("Map"), LANDSCAPE],
	["a rotated page", (pdf) => pdf.addPage().setRotation(degrees(90)), LANDSCAPE],
	["a cropped page", (pdf) => pdf.addPage().setCropBox(0, 500, 595, 300), LANDSCAPE],
	[
		"a page with an owner password",
		(pdf) => {
			pdf.addPage().drawText("Question");
			pdf.encrypt({ ownerPassword: "board" });
		},
		PORTRAIT,
	],
])("appends %s on the output's paper size", async (_name, addPage, expectedSize) => {
	const appendix = await PDFDocument.create();
	addPage(appendix);
	const output = await PDFDocument.create();
	output.addPage([PORTRAIT.width, PORTRAIT.height]);
	await appendPages(output, await appendix.save());
	const savedOutput = await PDFDocument.load(await output.save());
	expect(savedOutput.getPage(1).getSize()).toEqual(expectedSize);
});
