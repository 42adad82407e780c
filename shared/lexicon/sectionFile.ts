interface SectionType {
	readonly BYTES_PER_ELEMENT: number;
	readonly prototype: ArrayBufferView;
	new (buffer: ArrayBufferLike, byteOffset: number, length: number): ArrayBufferView;
}

/** Names each section of a file, in order, with its typed array constructor. */
type Layout = Record<string, SectionType>;

export type Sections<FileLayout extends Layout> = {
	[Name in keyof FileLayout]: FileLayout[Name]["prototype"];
};

const ALIGNMENT_BYTES = Uint32Array.BYTES_PER_ELEMENT;

function alignByteLength(byteLength: number): number {
	return Math.ceil(byteLength / ALIGNMENT_BYTES) * ALIGNMENT_BYTES;
}

/** Serialises each section as a 32-bit byte length followed by its little-endian values, padded to 4 bytes. */
export function writeSections<FileLayout extends Layout>(
	layout: FileLayout,
	sections: Sections<FileLayout>,
): Uint8Array<ArrayBuffer> {
	const arrays = Object.keys(layout).map((name: keyof FileLayout) => sections[name]);
	const bytes = new Uint8Array(
		arrays.reduce((total, array) => total + ALIGNMENT_BYTES + alignByteLength(array.byteLength), 0),
	);
	let offset = 0;
	for (const array of arrays) {
		new DataView(bytes.buffer).setUint32(offset, array.byteLength, true);
		bytes.set(new Uint8Array(array.buffer, array.byteOffset, array.byteLength), offset + ALIGNMENT_BYTES);
		offset += ALIGNMENT_BYTES + alignByteLength(array.byteLength);
	}
	return bytes;
}

/** Returns views into `bytes` without copying. Throws a RangeError if the file does not match `layout`. */
export function readSections<FileLayout extends Layout>(
	bytes: Uint8Array,
	layout: FileLayout,
): Sections<FileLayout> {
	const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
	const sections: Record<string, ArrayBufferView> = {};
	let offset = 0;
	for (const [name, ArrayType] of Object.entries(layout)) {
		const byteLength = view.getUint32(offset, true);
		const byteOffset = bytes.byteOffset + offset + ALIGNMENT_BYTES;
		sections[name] = new ArrayType(bytes.buffer, byteOffset, byteLength / ArrayType.BYTES_PER_ELEMENT);
		offset += ALIGNMENT_BYTES + alignByteLength(byteLength);
	}
	if (offset !== bytes.byteLength) {
		throw new RangeError(`The sections span ${offset} bytes, but the file has ${bytes.byteLength}`);
	}
	return sections as Sections<FileLayout>;
}
