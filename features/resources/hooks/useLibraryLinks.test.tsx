import { NavigationContext } from "@react-navigation/native";
import { AllowedToolsContext } from "@/shared/tools/AllowedToolsContext";
import { getAllowedTools } from "@/shared/tools/allowedTools";
import { createFakeServices } from "@/test/createFakeServices";
import { renderScreen } from "@/test/renderScreen";
import { useLibraryLinks } from "./useLibraryLinks";

function LinkListener() {
	useLibraryLinks();
	return null;
}

test.each([
	["ended", [["ResourcePreview", { itemId: "vb-volcanoes", shouldDownload: true }]]],
	["active", []],
])("a library link with an %s exam navigates to %j", async (state, expectedCalls) => {
	const services = await createFakeServices();
	const navigation = { navigate: jest.fn() };
	await renderScreen(services, () => (
		<AllowedToolsContext value={getAllowedTools({ state, allowed: {}, allowedBarIds: [] })}>
			<NavigationContext value={navigation}>
				<LinkListener />
			</NavigationContext>
		</AllowedToolsContext>
	));
	services.incomingLinks.emitValue("penlight://library/vb-volcanoes");
	expect(navigation.navigate.mock.calls).toEqual(expectedCalls);
});
