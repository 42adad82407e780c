import type { Sections } from "./sectionFile";

/** Latin-1 strings stored end to end. String n spans `characters` from `offsets[n]` to `offsets[n + 1]`. */
export interface TextTable {
	characters: Uint8Array;
	offsets: Uint32Array;
}

/** A file holds the strings' lengths, which take a quarter of the space of their offsets. */
export const TEXT_TABLE_LAYOUT = { characters: Uint8Array, lengths: Uint8Array };

type TextSections = Sections<typeof TEXT_TABLE_LAYOUT>;

const MAX_TEXT_LENGTH = 255;

export function encodeTexts(texts: string[]): TextSections {
	const longText = texts.find((text) => text.length > MAX_TEXT_LENGTH);
	if (longText)
		throw new RangeError(
			`Each of texts must have at most ${MAX_TEXT_LENGTH} characters, received ${longText.length}`,
		);
	return {
		characters: Uint8Array.from(texts.join(""), (character) => character.charCodeAt(0)),
		lengths: Uint8Array.from(texts, (text) => text.length),
	};
}

export function createTextTable({ characters, lengths }: TextSections): TextTable {
	const textCount = lengths.length;
	const offsets = new Uint32Array(textCount + 1);
	for (let index = 0, offset = 0; index < textCount; index++) {
		offset += lengths[index] as number;
		offsets[index + 1] = offset;
	}
	return { characters, offsets };
}

export function readText({ characters, offsets }: TextTable, index: number): string {
	const end = offsets[index + 1] ?? 0;
	let text = "";
	for (let offset = offsets[index] ?? end; offset < end; offset++)
		text += String.fromCharCode(characters[offset] ?? 0);
	return text;
}
