import { Beam } from "./Beam";

function takeNodeIndexes(beam) {
	const nodeIndexes = [];
	for (let entry = beam.takeNode(); entry; entry = beam.takeNode()) nodeIndexes.push(entry.nodeIndex);
	return nodeIndexes;
}

describe("Beam", () => {
	it.each([
		["yields the lowest score first", [1, 2, 3], [20, 5, 10], [2, 3, 1]],
		["drops the worst node when it is full", [1, 2, 3, 4], [20, 5, 10, 15], [2, 3, 4]],
		["drops a node beyond the margin of a later, better one", [1, 2], [90, 5], [2]],
		["keeps only the lowest score of a node", [1, 2, 1, 1], [20, 10, 5, 30], [1, 2]],
	])("%s", (_title, nodeIndexes, scores, expectedIndexes) => {
		const beam = new Beam(3, 50);
		for (const [index, nodeIndex] of nodeIndexes.entries()) beam.addNode(nodeIndex, scores[index]);
		expect(takeNodeIndexes(beam)).toEqual(expectedIndexes);
	});

	it("counts taken nodes towards its size", () => {
		const beam = new Beam(1, 50);
		beam.addNode(1, 5);
		beam.takeNode();
		beam.addNode(2, 6);
		expect(beam.takeNode()).toBeNull();
	});
});
