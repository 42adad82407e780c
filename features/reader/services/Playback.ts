import type { ReadingPosition } from "@/db/schema/worksheets";
import type { Direction, Sentence } from "@/shared/pdf/messages";
import type { SpeechController } from "@/shared/speech/SpeechController";
import { ReadingSession } from "./ReadingSession";
import type { Viewer } from "./Viewer";

export const START_POSITION: ReadingPosition = { pageIndex: 0, paragraphIndex: 0, characterOffset: 0 };

function getPosition({ pageIndex, paragraphIndex }: Sentence, characterOffset: number): ReadingPosition {
	return { pageIndex, paragraphIndex, characterOffset };
}

/** Reads the viewer's file aloud. The page extracts text only as far as the next sentence. */
export class Playback {
	readonly reading: ReadingSession<Sentence>;
	/** True after a tap on a paragraph, which reads only that paragraph. */
	private isSingleParagraph = false;

	constructor(
		private readonly viewer: Viewer,
		speech: SpeechController,
		private readonly onNoText: () => void,
	) {
		this.reading = new ReadingSession(speech, {
			getNextSentence: (sentence) => this.getNextSentence(sentence),
		});
		this.reading.store.subscribe(({ sentence, word }) => viewer.stateStore.setState({ sentence, word }));
	}

	readParagraph(firstSentence: Sentence): void {
		this.isSingleParagraph = true;
		this.reading.start(firstSentence);
	}

	/** Starts from the reading position, or from the beginning when nothing follows it. */
	togglePlayback = async (): Promise<void> => {
		const { status } = this.reading.store.getState();
		if (status === "playing") return this.reading.pause();
		this.isSingleParagraph = false;
		if (status === "paused") return this.reading.resume();
		const { position } = this.viewer.statusStore.getState();
		const sentence = (await this.findSentence(position, 1)) ?? (await this.findSentence(START_POSITION, 1));
		if (sentence) this.reading.start(sentence);
		else if (this.viewer.isReady()) this.onNoText();
	};

	async skipSentence(direction: Direction): Promise<void> {
		const { sentence } = this.reading.store.getState();
		const position = sentence
			? getPosition(sentence, sentence[direction === 1 ? "end" : "start"])
			: this.viewer.statusStore.getState().position;
		// Going back from the first sentence repeats it.
		const target = (await this.findSentence(position, direction)) ?? (direction === -1 ? sentence : null);
		if (target) this.reading.start(target);
	}

	/** Reading that was in progress continues from `position`. */
	async seekPosition(position: ReadingPosition): Promise<void> {
		const wasPlaying = this.reading.store.getState().status === "playing";
		this.reading.stop();
		this.viewer.statusStore.setState({ position });
		await this.viewer.callPage((page) => page.revealPosition(position));
		if (wasPlaying && this.reading.store.getState().status === "idle") await this.togglePlayback();
	}

	private findSentence(position: ReadingPosition, direction: Direction): Promise<Sentence | null> {
		return this.viewer.callPage((page) => page.findSentence(position, direction));
	}

	private async getNextSentence(sentence: Sentence): Promise<Sentence | null> {
		const position = getPosition(sentence, sentence.end);
		this.viewer.statusStore.setState({ position });
		const next = await this.findSentence(position, 1);
		const isSameParagraph =
			next?.pageIndex === sentence.pageIndex && next.paragraphIndex === sentence.paragraphIndex;
		return this.isSingleParagraph && !isSameParagraph ? null : next;
	}
}
