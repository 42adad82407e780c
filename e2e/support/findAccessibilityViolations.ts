import axe from "axe-core";

/** Runs axe-core in a page or a frame, without its child frames. Returns one line for each violated rule. */
export async function findAccessibilityViolations(frame, options) {
	await frame.evaluate(axe.source);
	const { violations } = await frame.evaluate((runOptions) => window.axe.run(runOptions), {
		resultTypes: ["violations"],
		iframes: false,
		...options,
	});
	return violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}
