import type { Picture } from "@/db/schema/media";
import type { RichTextNode } from "@/db/schema/richText";
import type { WritingEventType } from "@/db/schema/writingEvents";
import type { SpellingCommand, SpellingEvent } from "../spelling/spellingMessages";
import type { CaretContext, InsertionSource } from "../text/TextTarget";
import type { TextRange } from "../text/words";
import type { BlockEdit } from "./blockEdit";
import type { MessageBridge } from "./MessageBridge";

export const TOGGLE_FORMATS = [
	"bold",
	"italic",
	"underline",
	"highlight",
	"bulletList",
	"orderedList",
] as const;
export const ALIGNMENTS = ["left", "center", "right", "justify"] as const;
/** Level 0 is a paragraph. */
export const HEADING_LEVELS = [0, 1, 2, 3] as const;

export type ToggleFormat = (typeof TOGGLE_FORMATS)[number];
export type Alignment = (typeof ALIGNMENTS)[number];
export type HeadingLevel = (typeof HEADING_LEVELS)[number];

/** In points from the top left corner of the WebView. */
export interface Rectangle {
	x: number;
	y: number;
	w: number;
	h: number;
}

/** The page tracks the sentence's range through later edits under `sentenceId`. */
export interface TrackedSentence {
	sentenceId: number;
	text: string;
}

/** Sent after every change of the text or selection. Its size does not depend on the document's. */
export interface EditorSnapshot {
	caretContext: CaretContext;
	caretPosition: number;
	activeFormats: ToggleFormat[];
	headingLevel: HeadingLevel;
	alignment: Alignment;
	canUndo: boolean;
	canRedo: boolean;
	wordCount: number;
	/** True until a `content` event has carried the latest edit. */
	hasUnsentChanges: boolean;
	/** True while the word at the caret has no writing event yet. */
	hasUnloggedWord: boolean;
}

export interface LoadOptions {
	/** Returned with each `content` event, so that a late edit reaches the record that it belongs to. */
	contentId: string;
	body: RichTextNode;
	/** Null is the end of `body`. */
	caretPosition: number | null;
	isPlainText: boolean;
	label: string;
	placeholder: string;
}

export interface Restrictions {
	isReadOnly: boolean;
	/** Accepts a paste or drop only of text that was copied or cut in this page, or passed to `allowPaste`. */
	isPasteRestricted: boolean;
}

export interface MediaCopy {
	sourceId: string;
	/** Null when the source could not be copied. */
	copyId: string | null;
}

/** Commands whose effect lasts across `load`. The app repeats the latest of each when the page restarts. */
export type PageSetting =
	| { type: "setCssVariables"; variables: Record<string, string> }
	| { type: "setFontFaces"; css: string }
	| { type: "setObstructions"; rectangles: Rectangle[] }
	| { type: "setRestrictions"; restrictions: Restrictions }
	| { type: "allowPaste"; texts: string[] };

/** From the app to the page. */
export type EditorCommand =
	| PageSetting
	| SpellingCommand
	| ({ type: "load" } & LoadOptions)
	| { type: "flush"; requestId: number }
	| { type: "focus" }
	| { type: "blur" }
	| { type: "insertText"; text: string; source: InsertionSource }
	| { type: "deleteBackward" }
	| { type: "undo" }
	| { type: "redo" }
	| { type: "toggleFormat"; format: ToggleFormat }
	| { type: "setHeadingLevel"; level: HeadingLevel }
	| { type: "setAlignment"; alignment: Alignment }
	| { type: "setSearchQuery"; query: string }
	| { type: "findNext" }
	| { type: "findPrevious" }
	| { type: "replaceMatch"; replacement: string }
	| { type: "replaceAllMatches"; replacement: string }
	| { type: "requestReading" }
	/** Reports the unterminated sentence before the caret as completed, as at the end of dictation. */
	| { type: "completeSentence" }
	| { type: "insertVoiceNote"; voiceNoteId: string }
	| { type: "setVoiceChip"; voiceNoteId: string; isPlaying: boolean; timeText: string; label: string }
	| { type: "highlightSentence"; sentenceId: number; word: TextRange | null; shouldScroll: boolean }
	| { type: "clearHighlight" }
	| { type: "pasteWithMedia"; html: string; copies: MediaCopy[] }
	| ({ type: "setPicture"; pictureId: string; dataUri: string } & Pick<
			Picture,
			"width" | "height" | "altText"
	  >);

/** From the page to the app. */
export type EditorEvent =
	| SpellingEvent
	| { type: "ready" }
	| { type: "loaded" }
	| { type: "loadFailed" }
	| { type: "snapshot"; snapshot: EditorSnapshot }
	| { type: "content"; contentId: string; body: RichTextNode }
	/** Everything that has changed since the last "content" event. */
	| { type: "unsentEdit"; contentId: string; edit: BlockEdit }
	| { type: "flushed"; requestId: number }
	| { type: "writingEvent"; eventType: WritingEventType; count: number }
	| { type: "wordCompleted"; text: string }
	| { type: "sentenceCompleted"; sentence: TrackedSentence }
	| { type: "reading"; sentences: TrackedSentence[] }
	| { type: "searchResult"; matchCount: number; matchIndex: number }
	| { type: "voiceChipMounted"; voiceNoteId: string }
	| { type: "voiceChipToggled"; voiceNoteId: string }
	| { type: "pictureRequested"; pictureId: string }
	/** The paste of `html` waits for "pasteWithMedia". Other documents own `mediaIds`. */
	| { type: "mediaCopyRequested"; html: string; mediaIds: string[] }
	| { type: "mediaNotPasted" }
	/** Sent only while paste is restricted. `text` has no whitespace. */
	| { type: "textCopied"; text: string }
	| { type: "pasteBlocked" };

export type AppBridge = MessageBridge<EditorCommand, EditorEvent>;
