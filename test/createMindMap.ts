/** Builds a map whose cells have their text as their ID. `links` holds "parent>child" pairs, separated by commas. */
export function createMindMap(cellTexts, links = "") {
	return {
		cells: cellTexts.map((text, order) => ({
			id: text,
			kind: "text",
			text,
			imagePath: null,
			imageAspectRatio: null,
			voiceNoteId: null,
			colour: "#9AD4FF",
			order,
			x: order * 200,
			y: 0,
			w: 120,
			h: 48,
			locked: false,
		})),
		links: links
			.split(",")
			.filter(Boolean)
			.map((pair) => {
				const [fromCellId, toCellId] = pair.trim().split(">");
				return { id: pair, fromCellId, toCellId };
			}),
	};
}
