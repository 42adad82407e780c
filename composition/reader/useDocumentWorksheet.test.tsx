import { act, screen } from "@testing-library/react-native";
import { documents } from "@/db/schema/documents";
import { examSessions } from "@/db/schema/examSessions";
import { writingEvents } from "@/db/schema/writingEvents";
import { AllowedToolsContext } from "@/shared/tools/AllowedToolsContext";
import { getAllowedTools } from "@/shared/tools/allowedTools";
import { createFakeServices } from "@/test/createFakeServices";
import { pressButtons } from "@/test/pressButtons";
import { renderScreen } from "@/test/renderScreen";
import { seedDocument, seedWorksheet } from "@/test/seedRecords";
import { DocumentScreen } from "../document/DocumentScreen";

const NO_TOOLS = { speech: false, prediction: false, spell: false, vocab: false, dictation: false };
const FIELD = { fieldName: "reasons", kind: "text", pageIndex: 0, question: "Why?", defaultValue: "" };

/** With `examState`, the document and its worksheet belong to an exam that allows no tools. */
async function openDocument(examState) {
	const services = await createFakeServices();
	const { id: worksheetId, profileId } = await seedWorksheet(services);
	const { id: documentId } = seedDocument(services, { worksheetId, examSessionId: examState && "exam" });
	const exam = {
		id: "exam",
		profileId,
		documentId,
		worksheetId,
		state: examState,
		allowed: NO_TOOLS,
		allowedBarIds: [],
		candidate: {},
		exits: [],
	};
	if (examState) services.database.insert(examSessions).values(exam).run();
	await renderScreen(
		services,
		(props) => (
			<AllowedToolsContext value={getAllowedTools(exam)}>
				<DocumentScreen {...props} />
			</AllowedToolsContext>
		),
		{ documentId },
	);
	return { ...services, documentId };
}

test("Remove worksheet detaches it from the document", async () => {
	const { database } = await openDocument();
	await pressButtons("Worksheet options");
	await pressButtons("Remove worksheet");
	expect(database.select().from(documents).get().worksheetId).toBeNull();
});

test("closing and reopening the worksheet keeps its page", async () => {
	const { pdfPage } = await openDocument();
	await pressButtons("Sheet");
	await pressButtons("Sheet");
	expect(pdfPage.loadCount).toBe(1);
});

test("an exam's paper cannot be changed, removed or exported", async () => {
	await openDocument("active");
	await pressButtons("Worksheet options");
	await screen.findByRole("radio", { name: "Text" });
	expect(screen.queryByRole("button", { name: /Change worksheet|Remove|Save|Share|Print/ })).toBeNull();
});

test("an exam without speech has no play controls", async () => {
	await openDocument("active");
	await screen.findByRole("button", { name: "Full screen" });
	expect(screen.queryByRole("button", { name: /Play|Speed/ })).toBeNull();
});

test("an answer's events belong to the exam's document", async () => {
	const { database, pdfPage, editorPage, documentId } = await openDocument("active");
	await act(() => pdfPage.app.onFieldTap(FIELD));
	act(() => editorPage.sendEvent({ type: "writingEvent", eventType: "typed_word", count: 1 }));
	expect(database.select().from(writingEvents).all()).toMatchObject([{ documentId }]);
});

test("an ended exam's answers are read-only", async () => {
	const { pdfPage } = await openDocument("ended");
	expect(pdfPage.state.isReadOnly).toBe(true);
});
