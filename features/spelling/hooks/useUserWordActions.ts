import { useTranslation } from "react-i18next";
import { deleteUserWord, insertUserWord } from "@/db/repositories/userWords";
import { usePlatform } from "@/platform/PlatformContext";
import { applyStorageChange } from "@/shared/data/applyStorageChange";
import { useProfileId } from "@/shared/profiles/ProfileProvider";
import { requestConfirmation } from "@/ui/molecules/ConfirmationHost";
import { showToast } from "@/ui/molecules/ToastHost";

interface UserWordActions {
	/** Resolves to false, after telling the writer, when the word could not be saved. */
	addWord(word: string): Promise<boolean>;
	/** Asks first. */
	deleteWord(word: string): Promise<void>;
}

export function useUserWordActions(): UserWordActions {
	const { t } = useTranslation(["spelling", "common"]);
	const { database } = usePlatform();
	const profileId = useProfileId();
	return {
		async addWord(word): Promise<boolean> {
			const isSaved = await applyStorageChange(() => insertUserWord(database, profileId, word));
			if (isSaved) showToast({ message: t("myWords.added", { word }), tone: "success" });
			return isSaved;
		},
		async deleteWord(word): Promise<void> {
			const isConfirmed = await requestConfirmation({
				title: t("myWords.deleteTitle", { word }),
				message: t("myWords.deleteMessage"),
				confirmLabel: t("common:delete"),
				isDestructive: true,
			});
			if (isConfirmed) await applyStorageChange(() => deleteUserWord(database, profileId, word));
		},
	};
}
