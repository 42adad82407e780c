import { AdultPinService } from "@/shared/adultPin/AdultPinService";
import { nodeCryptography } from "./fakes/nodeCryptography";

export const ADULT_PIN = "4827";

/** Sets `ADULT_PIN` on the device and resolves to its recovery code. */
export function seedAdultPin(storage, { isSettingsLocked = false } = {}) {
	const pinService = new AdultPinService({ ...storage, cryptography: nodeCryptography });
	pinService.store.setState({ isSettingsLocked });
	return pinService.setPin(ADULT_PIN);
}
