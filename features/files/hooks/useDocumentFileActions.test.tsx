import { act, fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { DocumentScreen } from "@/composition/document/DocumentScreen";
import { findDocument } from "@/db/repositories/documents";
import { readDocx } from "@/shared/docx/docx";
import { getPlainText } from "@/shared/text/richText";
import { createFakeServices } from "@/test/createFakeServices";
import { PROFILE_ID } from "@/test/createFakeStorage";
import { renderScreen } from "@/test/renderScreen";
import { seedDocument } from "@/test/seedRecords";
import { FilesHost } from "../components/FilesHost";

const SOURCE_URI = "content://provider/Essay.docx";
const SAVED_COPY = { sourceUri: SOURCE_URI, sourceFormat: "docx" };

let services;
let documentId;

beforeEach(async () => {
	services = await createFakeServices();
	services.fileExporter.bytesByUri.set(SOURCE_URI, new Uint8Array());
	jest.spyOn(console, "warn").mockImplementation(() => {});
});

async function openDocument(columns) {
	documentId = seedDocument(services, columns).id;
	const renderContent = (props) => (
		<>
			<DocumentScreen {...props} />
			<FilesHost />
		</>
	);
	await renderScreen(services, renderContent, { documentId });
}

async function pressButtons(...names) {
	for (const name of names) await fireEventAsync.press(await screen.findByRole("button", { name }));
}

async function readSavedText() {
	return getPlainText((await readDocx(services.fileExporter.bytesByUri.get(SOURCE_URI), services)).body);
}

function getStoredDocument() {
	return findDocument(services.database, PROFILE_ID, documentId);
}

test("Save as remembers the location and format", async () => {
	await openDocument();
	await pressButtons("Menu", "Save as", "Word file (.docx)");
	await waitFor(() => expect(getStoredDocument()).toMatchObject(SAVED_COPY));
});

test("a cancelled Save as reports no save", async () => {
	const saveFile = jest.spyOn(services.fileExporter, "saveFile").mockResolvedValue(null);
	await openDocument();
	await pressButtons("Menu", "Save as", "Word file (.docx)");
	await waitFor(() => expect(saveFile).toHaveBeenCalled());
	expect(screen.queryByText("Saved as a Word file")).toBeNull();
});

test("a failed Save as says so", async () => {
	services.fileExporter.isWriteFailing = true;
	await openDocument();
	await pressButtons("Menu", "Save as", "Word file (.docx)");
	expect(await screen.findByText("That copy wasn't saved. Try another place.")).toBeOnTheScreen();
});

test("Share hands over a named file", async () => {
	await openDocument();
	await pressButtons("Menu", "Share", "Word file (.docx)");
	await waitFor(() => expect(services.fileExporter.sharedFiles).toMatchObject([{ name: "Essay.docx" }]));
});

test("Save writes the latest edit to the saved copy", async () => {
	await openDocument(SAVED_COPY);
	services.editorPage.editText("Lava flows.");
	await pressButtons("Menu", "Save");
	await screen.findByText("Saved on this device and to your file");
	expect(await readSavedText()).toBe("Lava flows.");
});

test("Save reports no success when the local write fails", async () => {
	await openDocument();
	services.editorPage.editText("Lava flows.");
	services.connection.run("PRAGMA query_only = ON");
	await pressButtons("Menu", "Save");
	await screen.findByText(/^That didn't work/);
	expect(screen.queryByText(/^Saved on this device/)).toBeNull();
});

test("a failed write is retried on reconnecting", async () => {
	services.fileExporter.isWriteFailing = true;
	await openDocument(SAVED_COPY);
	await pressButtons("Menu", "Save");
	await screen.findByText("Saved on this device; cloud copy will retry");
	services.fileExporter.isWriteFailing = false;
	act(() => services.network.setConnected(true));
	await screen.findByText("Your file for “Essay” is up to date");
	expect(await readSavedText()).toBe("Rock melts.");
});

test("a retry that finds the location gone offers the save dialog", async () => {
	services.fileExporter.bytesByUri.clear();
	await openDocument({ ...SAVED_COPY, isSourceWritePending: true });
	await pressButtons("Choose where");
	await screen.findByText("Saved as a Word file");
	expect(await readSavedText()).toBe("Rock melts.");
});

test("Save without lasting access offers the save dialog", async () => {
	services.fileExporter.bytesByUri.clear();
	await openDocument(SAVED_COPY);
	await pressButtons("Menu", "Save", "Choose where");
	await screen.findByText("Saved as a Word file");
	expect(await readSavedText()).toBe("Rock melts.");
});
