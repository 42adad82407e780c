import { useTranslation } from "react-i18next";
import { type ItemSummary, renameItem } from "@/db/repositories/items";
import { usePlatform } from "@/platform/PlatformContext";
import { copyItem } from "@/shared/items/copyItem";
import { deleteItem } from "@/shared/items/deleteItem";
import { appendTitleSuffix } from "@/shared/items/titles";
import { useProfileId } from "@/shared/profiles/ProfileProvider";
import { requestConfirmation } from "@/ui/molecules/ConfirmationHost";
import { showToast } from "@/ui/molecules/ToastHost";

interface ItemActions {
	changeTitle(title: string): Promise<void>;
	createDuplicate(): Promise<void>;
	confirmDeletion(): Promise<void>;
}

export function useItemActions(item: ItemSummary): ItemActions {
	const { t } = useTranslation(["home", "common"]);
	const services = usePlatform();
	const profileId = useProfileId();

	async function applyChange(changeItem: () => unknown): Promise<void> {
		try {
			await changeItem();
		} catch (error) {
			console.warn(`Failed to change ${item.type} ${item.id}`, error);
			showToast({ message: t("changeFailed"), tone: "error" });
		}
	}

	return {
		changeTitle: (title) => applyChange(() => renameItem(services.database, item, title)),
		createDuplicate: () => {
			const title = appendTitleSuffix(item.title, t("copySuffix"), item.type);
			return applyChange(() =>
				copyItem(services, item, { sourceProfileId: profileId, targetProfileId: profileId, title }),
			);
		},
		confirmDeletion: async () => {
			const isConfirmed = await requestConfirmation({
				title: t("deleteTitle", { title: item.title }),
				message: t(`deleteMessages.${item.type}`),
				confirmLabel: t("common:delete"),
				isDestructive: true,
			});
			if (isConfirmed) await applyChange(() => deleteItem(services, profileId, item));
		},
	};
}
