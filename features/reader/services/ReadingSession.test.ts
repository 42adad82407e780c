import { ReadingSession } from "./ReadingSession";

const SENTENCES = [{ text: "Rock melts." }, { text: "Magma rises." }];

function startReading() {
	const utterances = [];
	const addUtterance = (utterance) => utterances.push(utterance);
	const session = new ReadingSession(
		{ speakNow: addUtterance, enqueue: addUtterance, stop: async () => utterances.at(-1).onEnd("cancelled") },
		{ getNextSentence: (sentence) => SENTENCES[SENTENCES.indexOf(sentence) + 1] ?? null },
	);
	session.start(SENTENCES[0]);
	return { session, utterances };
}

test("reads the next sentence when one finishes", async () => {
	const { utterances } = startReading();
	await utterances[0].onEnd("finished");
	expect(utterances.map(({ text }) => text)).toEqual(["Rock melts.", "Magma rises."]);
});

test("becomes idle after the last sentence", async () => {
	const { session, utterances } = startReading();
	await utterances[0].onEnd("finished");
	await utterances[1].onEnd("finished");
	expect(session.store.getState().status).toBe("idle");
});

test("resumes from the last reported word", () => {
	const { session, utterances } = startReading();
	utterances[0].onWord({ start: 5, end: 10 });
	session.pause();
	session.resume();
	expect(utterances[1].text).toBe("melts.");
});

test("reports words relative to the whole sentence after a resume", () => {
	const { session, utterances } = startReading();
	utterances[0].onWord({ start: 5, end: 10 });
	session.pause();
	session.resume();
	utterances[1].onWord({ start: 0, end: 5 });
	expect(session.store.getState().word).toEqual({ start: 5, end: 10 });
});

test("pauses when other audio interrupts it", () => {
	const { session, utterances } = startReading();
	utterances[0].onEnd("cancelled");
	expect(session.store.getState().status).toBe("paused");
});

test("stays stopped when the next sentence arrives after a stop", async () => {
	const { session, utterances } = startReading();
	utterances[0].onEnd("finished");
	await session.stop();
	expect(utterances).toHaveLength(1);
});
