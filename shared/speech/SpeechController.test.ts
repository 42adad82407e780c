import { FakeKeyValueStore } from "@/test/fakes/FakeKeyValueStore";
import { FakeSpeechSynthesizer } from "@/test/fakes/FakeSpeechSynthesizer";
import { flushPromises } from "@/test/flushPromises";
import { AudioFocus } from "../audio/AudioFocus";
import { createSettingsStore } from "../settings/settingsStore";
import { SpeechController } from "./SpeechController";
import { START_TIMEOUT_MS } from "./speakText";

function createFixture({ isEnabled = true } = {}) {
	const dependencies = {
		synthesizer: new FakeSpeechSynthesizer(),
		audioFocus: new AudioFocus(),
		settingsStore: createSettingsStore(
			{ keyValueStore: new FakeKeyValueStore(), regionCode: "GB" },
			"profile-1",
		),
		isEnabled,
		onNotice: jest.fn(),
	};
	return { ...dependencies, speech: new SpeechController(dependencies) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe("SpeechController", () => {
	it("submits one utterance at a time", async () => {
		const { speech, synthesizer } = createFixture();
		speech.enqueue({ text: "One." });
		speech.enqueue({ text: "Two." });
		await flushPromises();
		expect(synthesizer.spokenTexts).toEqual(["One."]);
	});

	it("speaks queued utterances in order", async () => {
		const { speech, synthesizer } = createFixture();
		speech.enqueue({ text: "One." });
		speech.enqueue({ text: "Two." });
		await flushPromises();
		synthesizer.finishUtterance();
		await flushPromises();
		expect(synthesizer.spokenTexts).toEqual(["One.", "Two."]);
	});

	it("speaks an utterance that onEnd enqueues", async () => {
		const { speech, synthesizer } = createFixture();
		speech.enqueue({ text: "One.", onEnd: () => speech.enqueue({ text: "Two." }) });
		await flushPromises();
		synthesizer.finishUtterance();
		await flushPromises();
		expect(synthesizer.spokenTexts).toEqual(["One.", "Two."]);
	});

	it("replaces the queue on speakNow", async () => {
		const { speech, synthesizer } = createFixture();
		speech.enqueue({ text: "One." });
		speech.enqueue({ text: "Two." });
		await flushPromises();
		speech.speakNow({ text: "magma" });
		await flushPromises();
		synthesizer.finishUtterance();
		await flushPromises();
		expect(synthesizer.spokenTexts).toEqual(["One.", "magma"]);
	});

	it("reports a stop as cancelled when the engine reports it as done", async () => {
		const { speech, synthesizer } = createFixture();
		const onEnd = jest.fn();
		speech.enqueue({ text: "One.", onEnd });
		await flushPromises();
		await speech.stop();
		synthesizer.finishUtterance();
		await flushPromises();
		expect(onEnd.mock.calls).toEqual([["cancelled"]]);
	});

	it("tries the next voice when the first does not start", async () => {
		const { speech, synthesizer } = createFixture();
		synthesizer.silentVoiceIds = ["Martha"];
		speech.enqueue({ text: "One." });
		await jest.advanceTimersByTimeAsync(START_TIMEOUT_MS);
		expect(synthesizer.requests.map((request) => request.voiceId)).toEqual(["Martha", "Daniel"]);
	});

	it("reports that speech is unavailable when no voice starts", async () => {
		const { speech, synthesizer, onNotice } = createFixture();
		synthesizer.silentVoiceIds = synthesizer.voices.map((voice) => voice.id);
		speech.enqueue({ text: "One." });
		await jest.runAllTimersAsync();
		expect(onNotice.mock.calls).toEqual([["unavailable"]]);
	});

	it("gives the accent fallback notice once", async () => {
		const { speech, settingsStore, onNotice } = createFixture();
		settingsStore.setState({ accent: "AU" });
		for (const text of ["One.", "Two."]) {
			speech.speakNow({ text });
			await flushPromises();
		}
		expect(onNotice.mock.calls).toEqual([["accentFallback"]]);
	});

	it("reports word offsets across the chunks of a long text", async () => {
		const { speech, synthesizer } = createFixture();
		const onWord = jest.fn();
		speech.enqueue({ text: "lava ".repeat(1000), onWord });
		await flushPromises();
		synthesizer.finishUtterance();
		await flushPromises();
		synthesizer.requests[1].onBoundary(0, 4);
		expect(onWord).toHaveBeenCalledWith({ start: 3500, end: 3504 });
	});

	it("holds a queued utterance until the microphone closes", async () => {
		const { speech, synthesizer, audioFocus } = createFixture();
		const microphone = { stop: jest.fn() };
		await audioFocus.acquire(microphone);
		speech.enqueue({ text: "One." });
		await flushPromises();
		expect(synthesizer.spokenTexts).toEqual([]);
		audioFocus.release(microphone);
		await flushPromises();
		expect(synthesizer.spokenTexts).toEqual(["One."]);
	});

	it("stops another audio client on speakNow", async () => {
		const { speech, audioFocus } = createFixture();
		const player = { stop: jest.fn() };
		await audioFocus.acquire(player);
		speech.speakNow({ text: "magma" });
		await flushPromises();
		expect(player.stop).toHaveBeenCalledTimes(1);
	});

	it("speaks nothing when disabled", async () => {
		const { speech, synthesizer } = createFixture({ isEnabled: false });
		speech.speakNow({ text: "magma" });
		await flushPromises();
		expect(synthesizer.spokenTexts).toEqual([]);
	});
});
