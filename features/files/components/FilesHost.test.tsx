import { act, screen } from "@testing-library/react-native";
import { worksheets } from "@/db/schema/worksheets";
import { AllowedToolsContext } from "@/shared/tools/AllowedToolsContext";
import { getAllowedTools } from "@/shared/tools/allowedTools";
import { createFakeServices } from "@/test/createFakeServices";
import { createQuizDocx } from "@/test/docxFixtures";
import { createExternalFile } from "@/test/fakes/FakeFilePicker";
import { renderScreen } from "@/test/renderScreen";
import { FilesHost } from "./FilesHost";

const FILE_URL = "content://mail/attachments/7";
const ACTIVE_EXAM = { state: "active", allowed: {}, allowedBarIds: [] };

let services;

beforeEach(async () => {
	services = await createFakeServices();
	services.filePicker.filesByUrl.set(FILE_URL, createExternalFile("Quiz.docx", createQuizDocx()));
});

function renderHost(examSession = null) {
	return renderScreen(services, () => (
		<AllowedToolsContext value={getAllowedTools(examSession)}>
			<FilesHost />
		</AllowedToolsContext>
	));
}

function sendUrl(url) {
	return act(async () => services.incomingLinks.emitValue(url));
}

test("imports the file that launched the app", async () => {
	services.incomingLinks.initialUrl = FILE_URL;
	await renderHost();
	expect(await screen.findByRole("heading", { name: "Quiz" })).toBeOnTheScreen();
});

test("lists what could not be kept", async () => {
	await renderHost();
	await sendUrl(FILE_URL);
	expect(await screen.findByText("Headers and footers")).toBeOnTheScreen();
});

test("names the limit for an oversized file", async () => {
	services.filePicker.filesByUrl.set(FILE_URL, { name: "Atlas.pdf", byteCount: 90_000_000 });
	await renderHost();
	await sendUrl(FILE_URL);
	expect(await screen.findByText(/up to 30 MB/)).toBeOnTheScreen();
});

test("holds a file sent during an exam until afterwards, across a restart", async () => {
	const examRender = await renderHost(ACTIVE_EXAM);
	await sendUrl(FILE_URL);
	await examRender.unmountAsync();
	expect(services.database.select().from(worksheets).all()).toEqual([]);
	expect(services.fileStore.files.size).toBe(1);

	services.filePicker.filesByUrl.clear();
	await renderHost();
	expect(await screen.findByRole("heading", { name: "Quiz" })).toBeOnTheScreen();
});
