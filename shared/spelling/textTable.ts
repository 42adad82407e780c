/** ASCII strings stored end to end. String n spans `characters` from `offsets[n]` to `offsets[n + 1]`. */
export interface TextTable {
	characters: Uint8Array;
	offsets: Uint32Array;
}

export const TEXT_TABLE_LAYOUT = { characters: Uint8Array, offsets: Uint32Array };

export function encodeTextTable(texts: string[]): TextTable {
	const offsets = new Uint32Array(texts.length + 1);
	for (const [index, text] of texts.entries()) offsets[index + 1] = (offsets[index] ?? 0) + text.length;
	return { characters: new TextEncoder().encode(texts.join("")), offsets };
}

export function readText({ characters, offsets }: TextTable, index: number): string {
	return String.fromCharCode(...characters.subarray(offsets[index], offsets[index + 1]));
}
