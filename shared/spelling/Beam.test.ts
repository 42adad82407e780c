import { Beam } from "./Beam";

describe("Beam", () => {
	it.each([
		["yields the lowest score first", [1, 2, 3], [20, 5, 10], [2, 3, 1]],
		["drops the worst entry when it is full", [1, 2, 3, 4], [20, 5, 10, 15], [2, 3, 4]],
		["drops an entry beyond the margin of a later, better one", [1, 2], [90, 5], [2]],
		["keeps only the lowest score of an ID", [1, 2, 1, 1], [20, 10, 5, 30], [1, 2]],
	])("%s", (_title, ids, scores, expectedIds) => {
		const beam = new Beam(3, 50);
		for (const [index, id] of ids.entries()) beam.addEntry(id, scores[index]);
		expect(beam.takeEntries().map(({ id }) => id)).toEqual(expectedIds);
	});

	it("counts taken entries towards its size", () => {
		const beam = new Beam(1, 50);
		beam.addEntry(1, 5);
		beam.takeEntry();
		beam.addEntry(2, 6);
		expect(beam.takeEntry()).toBeNull();
	});
});
