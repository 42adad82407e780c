import { i18next } from "@/locales/i18n";
import { requestConfirmation } from "@/ui/molecules/ConfirmationHost";

const MAX_LISTED_CHARACTER_COUNT = 20;

/** Resolves to true when a filled PDF shows every character, or when the user accepts the ones that it cannot. */
export async function confirmMissingCharacters(missingCharacters: string[]): Promise<boolean> {
	if (missingCharacters.length === 0) return true;
	const t = i18next.getFixedT(null, "reader");
	return requestConfirmation({
		title: t("export.missingTitle"),
		message: t("export.missingMessage", {
			characters: missingCharacters.slice(0, MAX_LISTED_CHARACTER_COUNT).join(" "),
		}),
		confirmLabel: t("export.continue"),
	});
}
