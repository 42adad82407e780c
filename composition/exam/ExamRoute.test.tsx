import { act, fireEvent, screen } from "@testing-library/react-native";
import { findDocument } from "@/db/repositories/documents";
import { findExamSession } from "@/db/repositories/examSessions";
import { worksheets } from "@/db/schema/worksheets";
import { createFakeServices } from "@/test/createFakeServices";
import { PROFILE_ID } from "@/test/createFakeStorage";
import { createExternalFile } from "@/test/fakes/FakeFilePicker";
import { renderApp } from "@/test/renderApp";
import { ADULT_PIN, seedAdultPin } from "@/test/seedAdultPin";
import { seedExam } from "@/test/seedExam";

const LIBRARY_LINK = "penlight://library/vb-112";
const FILE_URL = "content://mail/attachments/7";

let services;
let recoveryCode;
let documentId;

beforeEach(async () => {
	services = await createFakeServices({ setKeepAwake: jest.fn() });
	recoveryCode = await seedAdultPin(services);
});

async function openExam(setup) {
	({ documentId } = await seedExam(services, setup));
	await renderApp(services);
}

async function pressButtons(...labels) {
	for (const label of labels) {
		const button = await screen.findByLabelText(label);
		await act(async () => fireEvent.press(button));
	}
}

async function requestEndWithPin() {
	await pressButtons("End");
	for (const digit of ADULT_PIN) await act(async () => fireEvent.press(screen.getByText(digit)));
}

async function endExamWithPin() {
	await requestEndWithPin();
	await screen.findByText("Exam finished");
}

function getNativeScreens() {
	return screen.UNSAFE_root.findAll(({ type }) => type === "RNSScreen");
}

describe("ways out of an exam", () => {
	it("Back stays in the exam and keeps the app open", async () => {
		await openExam();
		expect(await act(async () => services.backButton.pressBack())).toBe(true);
		expect(screen.getByLabelText("End")).toBeOnTheScreen();
	});

	it("the back swipe is disabled and has no screen to reveal", async () => {
		await openExam();
		expect(getNativeScreens().map(({ props }) => props.gestureEnabled)).toEqual([false]);
	});

	it("a library link opens nothing", async () => {
		await openExam();
		await act(async () => services.incomingLinks.emitValue(LIBRARY_LINK));
		expect(getNativeScreens()).toHaveLength(1);
	});

	it("a library link that launches the app opens nothing", async () => {
		services.incomingLinks.initialUrl = LIBRARY_LINK;
		await openExam();
		expect(getNativeScreens()).toHaveLength(1);
	});

	it('"Open with" waits until the exam ends', async () => {
		services.filePicker.filesByUrl.set(
			FILE_URL,
			createExternalFile("Notes.pdf", new TextEncoder().encode("%PDF-1.7")),
		);
		await openExam();
		await act(async () => services.incomingLinks.emitValue(FILE_URL));
		expect(services.database.select().from(worksheets).all()).toEqual([]);
		await requestEndWithPin();
		expect(await screen.findByText("Notes")).toBeOnTheScreen();
	});

	it("the menu offers only ending the exam", async () => {
		await openExam();
		await pressButtons("Menu");
		await screen.findByLabelText("End the exam");
		expect(screen.queryByLabelText(/^(Save|Share|Print|Find|Analytics|Exam mode)/)).toBeNull();
	});

	it("a denied microphone does not link to the system settings", async () => {
		services.speechRecognizer.isPermitted = false;
		await openExam({ allowed: { dictation: true } });
		await pressButtons("Dictate");
		await screen.findByText("The microphone is off");
		expect(screen.queryByLabelText("Open Settings")).toBeNull();
	});

	it("leaving the app is recorded", async () => {
		await openExam();
		act(() => services.foreground.emitValue(false));
		const { exits } = findExamSession(services.database, PROFILE_ID, documentId);
		expect(exits.at(-1)).toMatchObject({ returnedAt: null, isRestart: false });
	});

	it("the recovery code is recorded even when no new PIN is chosen", async () => {
		await openExam();
		await pressButtons("End", "Forgotten the PIN?");
		fireEvent.changeText(screen.getByLabelText("Recovery code"), recoveryCode);
		await pressButtons("Choose a new PIN");
		await screen.findByText("Choose an adult PIN");
		await pressButtons("Cancel");
		expect(findExamSession(services.database, PROFILE_ID, documentId)).toMatchObject({
			state: "active",
			recoveryCodeUsedAt: expect.any(Number),
		});
	});
});

describe("ending an exam", () => {
	it("saves the last keystrokes", async () => {
		await openExam();
		services.editorPage.editText("Last words");
		await endExamWithPin();
		expect(findDocument(services.database, PROFILE_ID, documentId).plainText).toBe("Last words");
	});

	it("keeps a blank script", async () => {
		await openExam();
		await endExamWithPin();
		expect(findDocument(services.database, PROFILE_ID, documentId)).toBeDefined();
	});

	it("releases the wake lock that the exam held", async () => {
		await openExam();
		await endExamWithPin();
		expect(services.setKeepAwake.mock.calls).toEqual([[true], [false]]);
	});

	it("is refused while the text cannot be saved", async () => {
		const warnSpy = jest.spyOn(console, "warn").mockImplementation();
		await openExam();
		services.connection.run(
			"CREATE TRIGGER diskFull BEFORE UPDATE OF body ON documents BEGIN SELECT RAISE(FAIL, 'full'); END",
		);
		services.editorPage.editText("Last words");
		await requestEndWithPin();
		expect(await screen.findByText(/^That didn't work/)).toBeOnTheScreen();
		expect(findExamSession(services.database, PROFILE_ID, documentId).state).toBe("active");
		services.connection.run("DROP TRIGGER diskFull");
		warnSpy.mockRestore();
	});
});
