import { screen } from "@testing-library/react-native";
import { replaceBackupAccount } from "@/db/repositories/backupAccounts";
import { AllowedToolsContext } from "@/shared/tools/AllowedToolsContext";
import { createFakeServices } from "@/test/createFakeServices";
import { PROFILE_ID } from "@/test/createFakeStorage";
import { renderScreen } from "@/test/renderScreen";
import { BackupProvider } from "./BackupProvider";

let services;

beforeEach(async () => {
	services = await createFakeServices();
	replaceBackupAccount(services.database, PROFILE_ID, "learner@example.com");
});

function renderProvider(allowedTools) {
	return renderScreen(services, () => (
		<AllowedToolsContext value={allowedTools}>
			<BackupProvider />
		</AllowedToolsContext>
	));
}

it("asks for a sign-in on launch when the token is missing", async () => {
	await renderProvider({ isUnrestricted: true });
	expect(await screen.findByText("Backup has stopped. Sign in again in Settings.")).toBeTruthy();
});

it("starts no pass during an exam", async () => {
	const getSecret = jest.spyOn(services.secureStore, "getSecret");
	await renderProvider({ isUnrestricted: false });
	expect(getSecret).not.toHaveBeenCalled();
});
