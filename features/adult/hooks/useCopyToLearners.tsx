import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import type { ItemSummary } from "@/db/repositories/items";
import { useAdultGate } from "@/shared/adultPin/useAdultGate";
import { useProfiles } from "@/shared/profiles/ProfileProvider";
import type { MenuAction } from "@/ui/molecules/MenuSheet";
import { Sheet } from "@/ui/molecules/Sheet";
import { CopyToLearnersForm } from "../components/CopyToLearnersForm";

interface CopyToLearners {
	/** Returns the menu entry for a bar or a workspace, when the device has other learners. */
	getCopyActions(item: ItemSummary): MenuAction[];
	copySheet: ReactNode;
}

export function useCopyToLearners(): CopyToLearners {
	const { t } = useTranslation("adult");
	const { profiles } = useProfiles();
	const { requestAdultAccess } = useAdultGate();
	const [sourceItem, setSourceItem] = useState<ItemSummary | null>(null);
	const [isVisible, setIsVisible] = useState(false);
	const closeSheet = (): void => setIsVisible(false);

	async function openSheet(item: ItemSummary): Promise<void> {
		setSourceItem(item);
		setIsVisible(await requestAdultAccess("learners"));
	}

	return {
		getCopyActions: (item) => {
			const canCopy = profiles.length > 1 && (item.type === "vocabBar" || item.type === "workspace");
			return canCopy
				? [{ icon: "account-multiple-outline", label: t("copy.action"), onPress: () => openSheet(item) }]
				: [];
		},
		copySheet: sourceItem && (
			<Sheet isVisible={isVisible} onClose={closeSheet} caption={sourceItem.title} title={t("copy.action")}>
				<CopyToLearnersForm item={sourceItem} onClose={closeSheet} />
			</Sheet>
		),
	};
}
