import { fireEvent, screen, userEvent } from "@testing-library/react-native";
import { hasReadableContrast } from "@/shared/settings/pageColours";
import { createSettingsStore } from "@/shared/settings/settingsStore";
import { createFakeServices } from "@/test/createFakeServices";
import { PROFILE_ID } from "@/test/createFakeStorage";
import { renderScreen } from "@/test/renderScreen";
import { ColourSettingsScreen } from "./ColourSettingsScreen";
import { FontSettingsScreen } from "./FontSettingsScreen";
import { SettingsScreen } from "./SettingsScreen";

let services;

beforeEach(async () => {
	services = await createFakeServices();
});

function loadSavedSettings() {
	return createSettingsStore(services, PROFILE_ID).getState();
}

describe("SettingsScreen", () => {
	it("previews the chosen voice at the chosen speed", async () => {
		await renderScreen(services, () => <SettingsScreen />);
		await userEvent.press(screen.getByRole("radio", { name: "Male" }));
		await userEvent.press(screen.getByRole("button", { name: "More: Speed" }));
		await userEvent.press(screen.getByRole("button", { name: "Hear this voice" }));
		expect(services.speechSynthesizer.requests).toMatchObject([{ voiceId: "Daniel", rate: 1.1 }]);
	});

	it("saves the reading level", async () => {
		await renderScreen(services, () => <SettingsScreen />);
		await userEvent.press(screen.getByRole("radio", { name: "1" }));
		expect(loadSavedSettings().readingLevel).toBe(1);
	});

	it("turns read-back off", async () => {
		await renderScreen(services, () => <SettingsScreen />);
		await userEvent.press(screen.getByRole("switch", { name: "Read each sentence back" }));
		expect(loadSavedSettings().readBack).toBe(false);
	});
});

describe("FontSettingsScreen", () => {
	it("shows the chosen font in the sample", async () => {
		await renderScreen(services, (props) => <FontSettingsScreen {...props} />);
		await userEvent.press(screen.getByRole("radio", { name: "OpenDyslexic" }));
		expect(screen.getByText(/^This is how my writing looks/)).toHaveStyle({
			fontFamily: "OpenDyslexic-Regular",
		});
	});
});

describe("ColourSettingsScreen", () => {
	it("keeps dark text readable when the page is made dark", async () => {
		await renderScreen(services, (props) => <ColourSettingsScreen {...props} />);
		fireEvent(screen.getByLabelText("Brightness"), "valueChange", 0);
		const { textColour, bgColour } = loadSavedSettings();
		expect({ bgColour, isReadable: hasReadableContrast(textColour, bgColour) }).toEqual({
			bgColour: "#000000",
			isReadable: true,
		});
	});
});
