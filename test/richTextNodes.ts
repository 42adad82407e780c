/** Builders of rich text in the form that the editor and the Word import produce. Strings become text or paragraphs. */

export function createText(text, ...markTypes) {
	return { type: "text", text, ...(markTypes.length > 0 && { marks: markTypes.map((type) => ({ type })) }) };
}

export function createParagraph(inlines = [], attrs = {}) {
	const content = [inlines]
		.flat()
		.map((inline) => (typeof inline === "string" ? createText(inline) : inline));
	return { type: "paragraph", attrs: { textAlign: null, ...attrs }, ...(content.length > 0 && { content }) };
}

export function createHeading(level, inlines, attrs = {}) {
	return { ...createParagraph(inlines, { level, ...attrs }), type: "heading" };
}

function createBlocks(blocks) {
	return [blocks].flat().map((block) => (typeof block === "string" ? createParagraph(block) : block));
}

function createListItems(items) {
	return items.map((item) => ({ type: "listItem", content: createBlocks(item) }));
}

export function createBulletList(items) {
	return { type: "bulletList", content: createListItems(items) };
}

export function createOrderedList(items, attrs = {}) {
	return { type: "orderedList", attrs: { start: 1, type: null, ...attrs }, content: createListItems(items) };
}

export function createCell(blocks, { type = "tableCell", ...spans } = {}) {
	return { type, attrs: { colspan: 1, rowspan: 1, ...spans }, content: createBlocks(blocks) };
}

export function createTable(rows) {
	return { type: "table", content: rows.map((cells) => ({ type: "tableRow", content: cells })) };
}

export function createBody(...blocks) {
	return { type: "doc", content: createBlocks(blocks) };
}
