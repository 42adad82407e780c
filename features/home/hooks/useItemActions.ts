import { useTranslation } from "react-i18next";
import { type ItemSummary, renameItem } from "@/db/repositories/items";
import { usePlatform } from "@/platform/PlatformContext";
import { useAdultGate } from "@/shared/adultPin/useAdultGate";
import { applyStorageChange } from "@/shared/data/applyStorageChange";
import { copyItem } from "@/shared/items/copyItem";
import { deleteItem } from "@/shared/items/deleteItem";
import { appendTitleSuffix } from "@/shared/items/titles";
import { useProfileId } from "@/shared/profiles/ProfileProvider";
import { requestConfirmation } from "@/ui/molecules/ConfirmationHost";

interface ItemActions {
	changeTitle(title: string): void;
	createDuplicate(): void;
	confirmDeletion(): Promise<void>;
}

export function useItemActions(item: ItemSummary): ItemActions {
	const { t } = useTranslation(["home", "common"]);
	const services = usePlatform();
	const profileId = useProfileId();
	const { requestAdultAccess } = useAdultGate();

	return {
		changeTitle: (title) => applyStorageChange(() => renameItem(services.database, item, title)),
		createDuplicate: () => {
			const title = appendTitleSuffix(item.title, t("copySuffix"), item.type);
			return applyStorageChange(() =>
				copyItem(services, item, { sourceProfileId: profileId, targetProfileId: profileId, title }),
			);
		},
		confirmDeletion: async () => {
			const isExamScript = item.type === "document" && item.examSessionId !== null;
			if (isExamScript && !(await requestAdultAccess("scriptDeletion"))) return;
			const isConfirmed = await requestConfirmation({
				title: t("deleteTitle", { title: item.title }),
				message: t(`deleteMessages.${item.type}`),
				confirmLabel: t("common:delete"),
				isDestructive: true,
			});
			if (isConfirmed) await applyStorageChange(() => deleteItem(services, profileId, item));
		},
	};
}
