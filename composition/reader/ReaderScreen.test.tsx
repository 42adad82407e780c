import { act, screen } from "@testing-library/react-native";
import { documents } from "@/db/schema/documents";
import { worksheets } from "@/db/schema/worksheets";
import { writingEvents } from "@/db/schema/writingEvents";
import { createFakeServices } from "@/test/createFakeServices";
import { pressButtons } from "@/test/pressButtons";
import { renderScreen } from "@/test/renderScreen";
import { seedVocabBar, seedWorksheet } from "@/test/seedRecords";
import { findSentence, listSentences } from "@/webviews/pdf/model/findSentence";
import { ReaderScreen } from "./ReaderScreen";

const PARAGRAPHS = [{ text: "Rock melts. Magma rises." }, { text: "Lava cools." }];
const FRAME = { pageIndex: 0, x: 0.1, y: 0.2, w: 0.5, h: 0.1 };
const FIELD = { ...FRAME, fieldName: "reasons", kind: "text", question: "Why live there?", defaultValue: "" };

let services;

async function renderReader(worksheetId) {
	await renderScreen(services, (props) => <ReaderScreen {...props} />, { worksheetId });
	await screen.findByText("Page 1 of 1");
}

async function openReader(columns) {
	services = await createFakeServices();
	services.pdfPage.api.findSentence = (position, direction) =>
		findSentence({ pageCount: 1, loadPage: async () => ({ paragraphs: PARAGRAPHS }) }, position, direction);
	const { id } = await seedWorksheet(services, columns);
	await renderReader(id);
}

function finishUtterance() {
	return act(async () => services.speechSynthesizer.finishUtterance());
}

function selectRows(table) {
	return services.database.select().from(table).all();
}

async function hearFirstParagraph() {
	await act(() => services.pdfPage.app.onParagraphTap(listSentences(PARAGRAPHS[0].text, 0, 0)[0]));
	await finishUtterance();
	await finishUtterance();
}

test("a tapped paragraph is read to its end only", async () => {
	await openReader();
	await hearFirstParagraph();
	expect(services.speechSynthesizer.spokenTexts).toEqual(["Rock melts.", "Magma rises."]);
});

test("Play continues after the paragraph that was heard", async () => {
	await openReader();
	await hearFirstParagraph();
	await pressButtons("Play");
	expect(services.speechSynthesizer.spokenTexts.at(-1)).toBe("Lava cools.");
});

test("Next and Previous move by one sentence", async () => {
	await openReader();
	await pressButtons("Play", "Next sentence", "Previous sentence");
	expect(services.speechSynthesizer.spokenTexts).toEqual(["Rock melts.", "Magma rises.", "Rock melts."]);
});

test("the PDF's Document holds the written answers and no ticks", async () => {
	await openReader();
	await act(() =>
		services.pdfPage.app.onFieldTap({ ...FIELD, fieldName: "tick", kind: "checkbox", onValue: "Yes" }),
	);
	await act(() => services.pdfPage.app.onFieldTap(FIELD));
	services.editorPage.editText("Good soil");
	await pressButtons("Done");
	expect(selectRows(documents)).toMatchObject([{ format: "pdf", plainText: "Good soil" }]);
});

test("a word typed before the first save is logged for the PDF's Document", async () => {
	await openReader();
	await act(() => services.pdfPage.app.onFieldTap(FIELD));
	act(() => services.editorPage.sendEvent({ type: "writingEvent", eventType: "typed_word", count: 1 }));
	expect(selectRows(writingEvents)).toMatchObject([{ documentId: selectRows(documents)[0].id }]);
});

test("the answers keep their vocabulary bar when the PDF is reopened", async () => {
	await openReader({ id: "paper" });
	await act(async () => seedVocabBar(services));
	await act(() => services.pdfPage.app.onFieldTap(FIELD));
	await pressButtons("Words", "Done");
	await screen.unmountAsync();
	await renderReader("paper");
	await act(() => services.pdfPage.app.onFieldTap(FIELD));
	expect(await screen.findByRole("button", { name: "Volcanoes, change bar" })).toBeOnTheScreen();
});

test("the answer editor speaks its question", async () => {
	await openReader();
	await act(() => services.pdfPage.app.onFieldTap(FIELD));
	await pressButtons("Hear the question");
	expect(services.speechSynthesizer.spokenTexts).toEqual(["Why live there?"]);
});

test("a restarted page receives the latest answers", async () => {
	await openReader();
	await act(() => services.pdfPage.app.onBoxPlace(FRAME));
	await act(async () => services.pdfPage.reloadPage());
	expect(services.pdfPage.state.answerBoxes).toMatchObject([FRAME]);
});

test("a box can be resized without dragging", async () => {
	await openReader();
	await act(() => services.pdfPage.app.onBoxPlace(FRAME));
	await pressButtons("Resize box", "Wider");
	expect(selectRows(worksheets)[0].answerBoxes[0].w).toBeGreaterThan(FRAME.w);
});

test("removing a box deletes its answer after a confirmation", async () => {
	await openReader({ answerBoxes: [{ ...FRAME, fieldName: "reasons" }], fieldValues: { reasons: "Soil" } });
	await act(() => services.pdfPage.app.onFieldTap({ ...FIELD, kind: "box" }));
	await pressButtons("Done", "Remove box", "Remove");
	expect(selectRows(worksheets)[0].fieldValues).toEqual({});
});

test("characters that the PDF cannot show are named before printing", async () => {
	await openReader({ fieldValues: { reasons: "火" } });
	services.pdfPage.api.fillPdf = () => ({ byteCount: 4, missingCharacters: ["火"] });
	await pressButtons("Menu", "Print");
	expect(await screen.findByText("These will be empty boxes in the PDF: 火")).toBeOnTheScreen();
});
