import fc from "fast-check";
import { CostIndex } from "./CostIndex";

describe("CostIndex", () => {
	it("selects the same costs as filtering and sorting the whole range", () => {
		const isAllowed = (index) => index % 3 !== 0;
		fc.assert(
			fc.property(
				fc.uint8Array({ minLength: 400, maxLength: 400 }),
				fc.nat(200),
				fc.nat(200),
				(costs, start, length) => {
					const expectedCosts = Array.from(
						costs
							.slice(start, start + length)
							.filter((_, offset) => isAllowed(start + offset))
							.sort()
							.slice(0, 5),
					);
					const indexes = new CostIndex(costs).selectLowest({ start, end: start + length }, 5, isAllowed);
					expect(indexes.map((index) => costs[index])).toEqual(expectedCosts);
				},
			),
			{ seed: 1 },
		);
	});
});
