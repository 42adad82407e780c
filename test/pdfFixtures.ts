import { PDFDocument, StandardFonts } from "@cantoo/pdf-lib";

const PAGE_SIZE = [595, 842];
const MARGIN = 56;

async function createPdf(drawPages) {
	const pdf = await PDFDocument.create();
	const font = await pdf.embedFont(StandardFonts.Helvetica);
	const boldFont = await pdf.embedFont(StandardFonts.HelveticaBold);
	function addPage(heading) {
		const page = pdf.addPage(PAGE_SIZE);
		if (heading) page.drawText(heading, { x: MARGIN, y: 770, size: 22, font: boldFont });
		const drawText = (text, y, x = MARGIN) =>
			page.drawText(text, { x, y, font, size: 15, lineHeight: 21, maxWidth: 483 });
		return { page, drawText };
	}
	drawPages(addPage, pdf);
	return pdf.save();
}

/** `pages` lists the paragraphs of each page. They are spaced widely, as questions with room to answer. */
export function createTextPdf(pages) {
	return createPdf((addPage) => {
		for (const paragraphs of pages) {
			const { drawText } = addPage();
			for (const [index, text] of paragraphs.entries()) drawText(text, 700 - index * 150);
		}
	});
}

/** Two pages with the text fields "boundary", "reasons" and "effects", and one field of each other kind. */
export function createFormPdf() {
	return createPdf((addPage, pdf) => {
		const form = pdf.getForm();
		const { page, drawText } = addPage("Section A: Natural hazards");
		drawText("1 (a) Name one type of plate boundary where volcanoes form.", 725);
		form.createTextField("boundary").addToPage(page, { x: MARGIN, y: 682, width: 483, height: 28 });
		drawText(
			"1 (b) Explain why people choose to live near an active volcano. Give two reasons and an example.",
			645,
		);
		const reasons = form.createTextField("reasons");
		reasons.enableMultiline();
		reasons.addToPage(page, { x: MARGIN, y: 500, width: 483, height: 108 });
		drawText("2. Which rock forms from cooled lava?", 460);
		const rock = form.createRadioGroup("rock");
		for (const [index, option] of ["Basalt", "Chalk"].entries()) {
			rock.addOptionToPage(option, page, { x: MARGIN, y: 425 - index * 28, width: 16, height: 16 });
			drawText(option, 428 - index * 28, MARGIN + 26);
		}
		drawText("3. Which layer lies under the crust?", 355);
		const layer = form.createDropdown("layer");
		layer.addOptions(["Core", "Mantle"]);
		layer.addToPage(page, { x: MARGIN, y: 315, width: 200, height: 26 });
		form.createCheckBox("checked").addToPage(page, { x: MARGIN, y: 265, width: 16, height: 16 });
		drawText("I have checked my work", 268, MARGIN + 26);

		const secondPage = addPage("Section B: Effects");
		secondPage.drawText("4. Describe two effects of an eruption.", 725);
		form
			.createTextField("effects")
			.addToPage(secondPage.page, { x: MARGIN, y: 600, width: 483, height: 108 });
	});
}

/** One page with a drawing and no text. */
export function createScannedPdf() {
	return createPdf((addPage) => {
		const { page } = addPage();
		for (let y = 740; y > 400; y -= 40)
			page.drawRectangle({ x: MARGIN, y, width: 483, height: 10, opacity: 0.3 });
	});
}
