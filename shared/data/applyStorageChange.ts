import { i18next } from "@/locales/i18n";
import { showToast } from "@/ui/molecules/ToastHost";

/** Runs a write that the user asked for, and tells them if it fails. Resolves to whether it succeeded. */
export async function applyStorageChange(writeChange: () => unknown): Promise<boolean> {
	try {
		await writeChange();
		return true;
	} catch (error) {
		console.warn("A storage write failed", error);
		showToast({ message: i18next.t("changeFailed"), tone: "error" });
		return false;
	}
}
