import { screen, userEvent } from "@testing-library/react-native";
import { AllowedToolsContext } from "@/shared/tools/AllowedToolsContext";
import { getAllowedTools } from "@/shared/tools/allowedTools";
import { createFakeServices } from "@/test/createFakeServices";
import { renderScreen } from "@/test/renderScreen";
import { seedVocabBar } from "@/test/seedRecords";
import { useBarDock } from "../../hooks/useBarDock";
import { VocabBarPanel } from "./VocabBarPanel";

function DockedPanel({ rememberedBarId }) {
	const storage = { initialChoice: { vocabBarId: rememberedBarId, vocabTabId: null }, saveChoice: jest.fn() };
	return <VocabBarPanel dock={useBarDock({ isEnabled: true, storage })} />;
}

describe("VocabBarPanel in an exam without speech", () => {
	beforeEach(async () => {
		const services = await createFakeServices();
		const allowedBar = seedVocabBar(services, {
			title: "Connectives",
			tabs: { Adding: ["also"] },
			updatedAt: 1,
		});
		const otherBar = seedVocabBar(services);
		const tools = getAllowedTools({
			state: "active",
			allowed: { vocab: true, speech: false },
			allowedBarIds: [allowedBar.id],
		});
		await renderScreen(services, () => (
			<AllowedToolsContext value={tools}>
				<DockedPanel rememberedBarId={otherBar.id} />
			</AllowedToolsContext>
		));
	});

	function getLabels(role) {
		return screen.getAllByRole(role).map((element) => element.props.accessibilityLabel);
	}

	it("opens an allowed bar, without edit, print or speaker buttons", () => {
		expect(new Set(getLabels("button"))).toEqual(
			new Set([
				"Connectives, change bar",
				"Show keyboard",
				"also",
				"Comma",
				"Full stop",
				"Question mark",
				"Delete",
			]),
		);
	});

	it("offers no other bar, and no way to get one", async () => {
		await userEvent.press(screen.getByRole("button", { name: "Connectives, change bar" }));
		expect([...getLabels("radio"), ...getLabels("button")]).toEqual(["Connectives", "Close"]);
	});
});
