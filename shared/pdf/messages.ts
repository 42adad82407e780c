import type { AnswerBox, ReadingPosition, Worksheet } from "@/db/schema/worksheets";
import type { TextRange, TextSpan } from "../text/words";

/** The page posts this once per load. Every other message is a birpc call or reply. */
export const READY_MESSAGE = "ready";

/** Files cross the bridge in chunks, because one large message multiplies peak memory. */
export const CHUNK_BYTE_COUNT = 384 * 1024;

/** The PDF name of an unticked checkbox or radio group. */
export const OFF_VALUE = "Off";

export type PdfInspection =
	| { outcome: "protected" | "damaged" }
	| { outcome: "readable"; pageCount: number; fieldCount: number; hasText: boolean };

export type Answers = Pick<Worksheet, "fieldValues" | "answerBoxes">;

export interface FillRequest extends Answers {
	/** Text printed in the PDF. "{number}" and "{page}" are replaced. */
	labels: { extraPageTitle: string; extraAnswerHeading: string; continuationNote: string };
}

/** `start` and `end` index the paragraph's text. */
export interface Sentence extends TextSpan {
	pageIndex: number;
	paragraphIndex: number;
}

/** A form field's widget or an answer box. */
export interface AnswerField extends AnswerBox {
	kind: "text" | "box" | "checkbox" | "radio" | "dropdown";
	/** The nearby text that the field answers, or "" when the page has none. */
	question: string;
	/** The value stored in the file. */
	defaultValue: string;
	/** The value that ticks a checkbox or selects a radio button. */
	onValue?: string;
	options?: { value: string; label: string }[];
}

export type ViewMode = Worksheet["viewMode"];
export type Direction = 1 | -1;

export interface ViewerAppearance {
	fontSize: number;
	lineSpacing: number;
	textColour: string;
	bgColour: string;
	sentenceHighlight: string;
	wordHighlight: string;
}

/** "{page}" is replaced in `page`. */
export type ViewerLabels = Record<"page" | "noText" | "answer" | "writeAnswer" | "chooseAnswer", string>;

/** Everything that the page displays besides the file. The app owns it, so a restarted page loses nothing. */
export interface ViewerState extends Answers {
	viewMode: ViewMode;
	zoom: number;
	appearance: ViewerAppearance;
	fontFaceCss: string;
	labels: ViewerLabels;
	sentence: Sentence | null;
	/** Offsets into `sentence.text`. */
	word: TextRange | null;
	selectedBoxName: string | null;
	isPlacingBox: boolean;
	isReadOnly: boolean;
}

export const ZOOM_RANGE = { min: 1, max: 4, step: 0.25 } as const;

/** The `font-family` that `fontFaceCss` must declare. */
export const VIEWER_FONT_FAMILY = "Writer";

export interface ViewerLocation {
	position: ReadingPosition;
	/** Both describe the page at `position`. */
	paragraphCount: number;
	hasText: boolean;
}

export interface QuestionImage {
	uri: string;
	aspectRatio: number;
}

/** Functions that exist once `openFile` has resolved. */
export interface ViewerApi {
	revealPosition(position: ReadingPosition): Promise<void>;
	revealField(field: AnswerBox): Promise<void>;
	/** Forwards, finds the first sentence that ends after `position`. Backwards, the last that starts before it. */
	findSentence(position: ReadingPosition, direction: Direction): Promise<Sentence | null>;
	/** Finds the next or previous text field or answer box. */
	findAdjacentField(field: AnswerBox, direction: Direction): Promise<AnswerField | null>;
	describeBox(box: AnswerBox): Promise<AnswerField>;
	/** Draws the part of the page that leads up to `field`. */
	renderQuestionImage(field: AnswerBox): Promise<QuestionImage>;
}

/** Functions that the app calls in the page. */
export interface PdfPageApi extends ViewerApi {
	/** Uploads part of a file. `inspectPdf`, `fillPdf` and `openFile` each consume the chunks uploaded so far. */
	appendChunk(base64: string): Promise<void>;
	inspectPdf(): Promise<PdfInspection>;
	fillPdf(request: FillRequest): Promise<{ byteCount: number; missingCharacters: string[] }>;
	/** Downloads the chunk of the filled PDF that starts at `byteOffset`, as base64. */
	readChunk(byteOffset: number): Promise<string>;
	/** Shows a PDF or a UTF-8 HTML fragment, and resolves to its page count. */
	openFile(format: "pdf" | "html", position: ReadingPosition): Promise<number>;
	updateState(changes: Partial<ViewerState>): Promise<void>;
}

/** Notifications that the page sends to the app. */
export interface PdfPageEvents {
	onLocationChange(location: ViewerLocation): void;
	onZoomChange(zoom: number): void;
	/** Receives the paragraph's first sentence. */
	onParagraphTap(sentence: Sentence): void;
	onFieldTap(field: AnswerField): void;
	onBoxPlace(frame: Omit<AnswerBox, "fieldName">): void;
	onBoxChange(box: AnswerBox): void;
}

/** birpc options for both ends. Calls have no timeout: closing the connection rejects them. */
export const RPC_OPTIONS = {
	serialize: (message: unknown): string =>
		JSON.stringify(message, (_key, value) =>
			value instanceof Error ? { name: value.name, message: value.message } : value,
		),
	deserialize: JSON.parse,
	timeout: -1,
};
