import { AudioFocus } from "@/shared/audio/AudioFocus";
import { MessageBridge } from "@/shared/editor/MessageBridge";
import { createSettingsStore } from "@/shared/settings/settingsStore";
import { SpeechController } from "@/shared/speech/SpeechController";
import { FakeEditorPage } from "@/test/fakes/FakeEditorPage";
import { FakeKeyValueStore } from "@/test/fakes/FakeKeyValueStore";
import { FakeSpeechSynthesizer } from "@/test/fakes/FakeSpeechSynthesizer";
import { flushPromises } from "@/test/flushPromises";
import { ReadBack } from "./ReadBack";

const SENTENCES = [
	{ sentenceId: 0, text: "Rock melts." },
	{ sentenceId: 1, text: "It rises." },
];

function createFixture(settings = {}) {
	const settingsStore = createSettingsStore(
		{ keyValueStore: new FakeKeyValueStore(), regionCode: "GB" },
		"profile-1",
	);
	settingsStore.setState(settings);
	const synthesizer = new FakeSpeechSynthesizer();
	const speech = new SpeechController({
		synthesizer,
		settingsStore,
		audioFocus: new AudioFocus(),
		isEnabled: true,
	});
	const page = new FakeEditorPage();
	const bridge = new MessageBridge(page.handle.postMessage);
	page.onMessage = (data) => bridge.receive(data);
	const recordEvent = jest.fn();
	const readBack = new ReadBack({ bridge, speech, settingsStore, recordEvent });
	return { page, speech, synthesizer, recordEvent, readBack, disconnect: readBack.connect() };
}

async function completeSentences(page) {
	for (const sentence of SENTENCES) page.sendEvent({ type: "sentenceCompleted", sentence });
	await flushPromises();
}

async function finishUtterance(synthesizer) {
	await flushPromises();
	synthesizer.finishUtterance();
	await flushPromises();
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe("ReadBack", () => {
	it("speaks quickly typed sentences in order", async () => {
		const { page, synthesizer } = createFixture();
		await completeSentences(page);
		await finishUtterance(synthesizer);
		expect(synthesizer.spokenTexts).toEqual(["Rock melts.", "It rises."]);
	});

	it("is silent with read-back off", async () => {
		const { page, synthesizer } = createFixture({ readBack: false });
		await completeSentences(page);
		expect(synthesizer.spokenTexts).toEqual([]);
	});

	it.each([
		[true, ["Rock"]],
		[false, []],
	])("with speakEachWord %s, speaks %j", async (speakEachWord, expectedTexts) => {
		const { page, synthesizer } = createFixture({ speakEachWord });
		page.sendEvent({ type: "wordCompleted", text: "Rock" });
		await flushPromises();
		expect(synthesizer.spokenTexts).toEqual(expectedTexts);
	});

	it("highlights the word being spoken", async () => {
		const { page, synthesizer } = createFixture();
		await completeSentences(page);
		synthesizer.requests[0].onBoundary(5, 10);
		expect(page.commands.at(-1)).toMatchObject({ sentenceId: 0, word: { start: 5, end: 10 } });
	});

	it("clears the highlight when a word preview interrupts", async () => {
		const { page, speech } = createFixture();
		await completeSentences(page);
		speech.speakNow({ text: "magma" });
		expect(page.commands.at(-1).type).toBe("clearHighlight");
	});

	it("logs only the sentences that were heard", async () => {
		const { page, recordEvent, disconnect } = createFixture();
		await completeSentences(page);
		disconnect();
		await flushPromises();
		expect(recordEvent.mock.calls).toEqual([["sentence_spoken"]]);
	});

	it("is reading until the last sentence of a reading ends", async () => {
		const { page, synthesizer, readBack } = createFixture();
		page.sendEvent({ type: "reading", sentences: SENTENCES });
		await finishUtterance(synthesizer);
		expect(readBack.isReadingStore.getState()).toBe(true);
		await finishUtterance(synthesizer);
		expect(readBack.isReadingStore.getState()).toBe(false);
	});
});
