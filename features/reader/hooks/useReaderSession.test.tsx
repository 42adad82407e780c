import { act } from "@testing-library/react-native";
import { findWorksheet } from "@/db/repositories/worksheets";
import { createFakeServices } from "@/test/createFakeServices";
import { renderScreen } from "@/test/renderScreen";
import { seedWorksheet } from "@/test/seedRecords";
import { useReaderSession } from "./useReaderSession";

const screens = {};

function ReaderProbe({ route, navigation, worksheetId }) {
	screens[route.params.name] = { navigation, ...useReaderSession(worksheetId) };
	return null;
}

test("answers are saved after a screen above has written the same PDF's first answer", async () => {
	const services = await createFakeServices();
	const { id, profileId } = await seedWorksheet(services);
	await renderScreen(services, (props) => <ReaderProbe {...props} worksheetId={id} />, { name: "lower" });

	await act(async () => screens.lower.navigation.push("Subject", { name: "upper" }));
	await act(async () => screens.upper.answers.setChoice("rock", "Basalt"));
	await act(async () => screens.upper.navigation.goBack());
	await act(async () => screens.lower.answers.setChoice("gas", "Steam"));

	expect(findWorksheet(services.database, profileId, id).fieldValues).toEqual({
		rock: "Basalt",
		gas: "Steam",
	});
});
