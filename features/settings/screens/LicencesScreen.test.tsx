import { screen, userEvent } from "@testing-library/react-native";
import { createFakeServices } from "@/test/createFakeServices";
import { renderScreen } from "@/test/renderScreen";
import { LicencesScreen } from "./LicencesScreen";

test("a row opens its full licence text", async () => {
	await renderScreen(await createFakeServices(), (props) => <LicencesScreen {...props} />);
	await userEvent.press(screen.getByRole("button", { name: "Lexend" }));
	expect(await screen.findByText(/Lexend Project Authors.*SIL OPEN FONT LICENSE/s)).toBeOnTheScreen();
});
