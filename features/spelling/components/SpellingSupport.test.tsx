import { act, screen, userEvent, waitFor } from "@testing-library/react-native";
import { createStore } from "zustand";
import { insertUserWord } from "@/db/repositories/userWords";
import { MessageBridge } from "@/shared/editor/MessageBridge";
import { AllowedToolsContext } from "@/shared/tools/AllowedToolsContext";
import { getAllowedTools } from "@/shared/tools/allowedTools";
import { createFakeServices } from "@/test/createFakeServices";
import { PROFILE_ID } from "@/test/createFakeStorage";
import { renderScreen } from "@/test/renderScreen";
import { SpellingSupport } from "./SpellingSupport";

const BAR_ENTRIES = ["Qwixel rock"];
const EXAM = { isUnrestricted: false };

let commands;
let pageBridge;

/** "Zorblat" is in My words. */
async function renderSpelling(restrictions) {
	const services = await createFakeServices();
	insertUserWord(services.database, PROFILE_ID, "Zorblat");
	commands = [];
	const bridge = new MessageBridge((data) => commands.push(JSON.parse(data)));
	pageBridge = new MessageBridge((data) => bridge.receive(data));
	const editor = {
		bridge,
		store: createStore(() => ({ status: "loaded" })),
		focus: jest.fn(),
		setObstruction: jest.fn(),
	};
	const allowedTools = { ...getAllowedTools(null), ...restrictions };
	await renderScreen(services, () => (
		<AllowedToolsContext value={allowedTools}>
			<SpellingSupport
				editor={editor}
				barEntries={BAR_ENTRIES}
				recordEvent={jest.fn()}
				onSheetToggle={jest.fn()}
			/>
		</AllowedToolsContext>
	));
	await waitFor(() => expect(commands).toMatchObject([{ type: "setSpellingEnabled", isEnabled: true }]));
}

function listIssueKeys(text) {
	pageBridge.send({
		type: "spellingCheckRequested",
		requestId: 1,
		text,
		range: { start: 0, end: text.length },
	});
	return commands.at(-1).issues.map(({ key }) => key);
}

function selectWord(text, kind = "misspelling") {
	const word = { text, textBefore: "", textAfter: "", issue: { kind, key: text }, remainingCount: null };
	return act(async () => pageBridge.send({ type: "spellingWordSelected", word, hadFocus: false }));
}

function listSpeakerLabels() {
	return screen.getAllByRole("button", { name: /^Hear / }).map(({ props }) => props.accessibilityLabel);
}

describe("SpellingSupport", () => {
	it("accepts My words and the open bar's words", async () => {
		await renderSpelling();
		expect(listIssueKeys("Zorblat Qwixel freind")).toEqual(["freind"]);
	});

	it("stops reporting an ignored word", async () => {
		await renderSpelling();
		await selectWord("freind");
		await userEvent.press(screen.getByRole("button", { name: "Ignore" }));
		expect(listIssueKeys("Freind untill")).toEqual(["untill"]);
	});

	it("replaces the corrections with six others on More words", async () => {
		await renderSpelling();
		await selectWord("wos");
		const firstLabels = listSpeakerLabels();
		await userEvent.press(screen.getByRole("button", { name: "More words" }));
		expect(listSpeakerLabels().filter((label) => !firstLabels.includes(label))).toHaveLength(6);
	});

	it("says so when More words finds nothing", async () => {
		await renderSpelling();
		await selectWord("photosynthasis");
		await userEvent.press(screen.getByRole("button", { name: "More words" }));
		expect(screen.getByText(/No other word is close/)).toBeOnTheScreen();
	});

	it("goes back from More words to the first corrections", async () => {
		await renderSpelling();
		await selectWord("wos");
		const firstLabels = listSpeakerLabels();
		await userEvent.press(screen.getByRole("button", { name: "More words" }));
		await userEvent.press(screen.getByRole("button", { name: "Back to the first words" }));
		expect(listSpeakerLabels()).toEqual(firstLabels);
	});

	it("starts the next word at its first corrections", async () => {
		await renderSpelling();
		await selectWord("wos");
		await userEvent.press(screen.getByRole("button", { name: "More words" }));
		await selectWord("freind");
		expect(listSpeakerLabels()[0]).toBe("Hear friend");
	});

	it("turns checking on again when the page restarts", async () => {
		await renderSpelling();
		await act(async () => pageBridge.send({ type: "loaded" }));
		expect(commands).toMatchObject([{ isEnabled: true }, { isEnabled: true }]);
	});

	it("does not accept My words in an exam", async () => {
		await renderSpelling(EXAM);
		expect(listIssueKeys("Zorblat")).toEqual(["zorblat"]);
	});

	it.each([
		["meanings", "preshur", "misspelling", "more than one pressure"],
		["example sentences", "there", "confusable", "They lost their keys."],
		["Add to my words", "preshur", "misspelling", "Add to my words"],
	])("hides %s in an exam", async (_title, text, kind, hiddenText) => {
		await renderSpelling(EXAM);
		await selectWord(text, kind);
		expect(screen.getByRole("button", { name: "Ignore" })).toBeOnTheScreen();
		expect(screen.queryByText(hiddenText)).toBeNull();
	});

	it("has no speaker icons when speech is not allowed", async () => {
		await renderSpelling({ ...EXAM, speech: false });
		await selectWord("preshur");
		expect(screen.getByRole("button", { name: "pressure" })).toBeOnTheScreen();
		expect(screen.queryByRole("button", { name: "Hear pressure" })).toBeNull();
	});
});
