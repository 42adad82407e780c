import { stat } from "node:fs/promises";
import { hashCode } from "./hashCode";

describe("hashCode", () => {
	it("lets other thread pool work overtake a burst of 40 hashes", async () => {
		let finishedCount = 0;
		const burst = Array.from({ length: 40 }, () =>
			hashCode("123456", Buffer.alloc(16)).then(() => finishedCount++),
		);
		// The first call waits for the burst to start, and the second queues behind it.
		await stat(__filename);
		await stat(__filename);
		expect(finishedCount).toBeLessThan(30);
		await Promise.all(burst);
	});
});
