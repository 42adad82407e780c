import { screen, userEvent } from "@testing-library/react-native";
import { createFakeServices } from "@/test/createFakeServices";
import { renderScreen } from "@/test/renderScreen";
import { PrintBarSheet } from "./PrintBarSheet";

const TABS = [
	{ name: "Inside", colour: "#FFB98A", words: ["magma"] },
	{ name: "Effects", colour: "#FFADC9", words: ["tourism"] },
];

/** Taps each option's text, then Print. Returns the job that the printer received. */
async function printWithOptions(optionTexts, serviceOverrides) {
	const services = await createFakeServices(serviceOverrides);
	await renderScreen(services, () => (
		<PrintBarSheet
			isVisible
			bar={{ title: "Volcanoes", tabs: TABS }}
			selectedTab={TABS[1]}
			onClose={jest.fn()}
		/>
	));
	for (const text of [...optionTexts, "Print 1 page"]) await userEvent.press(await screen.findByText(text));
	return services.printer.htmlJobs?.[0];
}

describe("PrintBarSheet", () => {
	it.each([
		["GB", [], { width: 595, height: 842 }],
		["US", [], { width: 612, height: 792 }],
		["GB", ["Letter", "Landscape"], { width: 792, height: 612 }],
	])("sizes the page for region %s with options %j", async (regionCode, optionTexts, expectedPage) => {
		expect((await printWithOptions(optionTexts, { regionCode })).page).toMatchObject(expectedPage);
	});

	it("prints only the selected tab", async () => {
		const { html } = await printWithOptions(["Only Effects"]);
		expect(html.match(/<h2>.*?<\/h2>/g)).toEqual(["<h2>Effects</h2>"]);
	});

	it("uses 20-point words for large print", async () => {
		expect((await printWithOptions(["Large print"])).html).toContain("font:20pt");
	});

	it("says when printing fails", async () => {
		jest.spyOn(console, "warn").mockImplementationOnce(() => undefined);
		await printWithOptions([], {
			printer: { printHtml: () => Promise.reject(new Error("No print service")) },
		});
		expect(screen.getByText("Printing didn't start. Try again.")).toBeOnTheScreen();
	});
});
