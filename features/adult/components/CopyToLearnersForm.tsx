import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import type { ItemSummary } from "@/db/repositories/items";
import { usePlatform } from "@/platform/PlatformContext";
import { applyStorageChange } from "@/shared/data/applyStorageChange";
import { copyItem } from "@/shared/items/copyItem";
import { useProfiles } from "@/shared/profiles/ProfileProvider";
import { Button } from "@/ui/atoms/Button";
import { OptionRow } from "@/ui/molecules/OptionRow";
import { RowGroup } from "@/ui/molecules/RowGroup";
import { showToast } from "@/ui/molecules/ToastHost";
import { getLearnerName } from "../services/getLearnerName";

export function CopyToLearnersForm({ item, onClose }: { item: ItemSummary; onClose(): void }): ReactElement {
	const { t } = useTranslation("adult");
	const services = usePlatform();
	const { profiles, activeProfile } = useProfiles();
	const otherProfiles = profiles.filter((profile) => profile.id !== activeProfile.id);
	const [targetIds, setTargetIds] = useState(() => otherProfiles.map((profile) => profile.id));

	function toggleTarget(profileId: string): void {
		setTargetIds(
			targetIds.includes(profileId) ? targetIds.filter((id) => id !== profileId) : [...targetIds, profileId],
		);
	}

	async function copyToTargets(): Promise<void> {
		onClose();
		const isCopied = await applyStorageChange(async () => {
			for (const targetProfileId of targetIds)
				await copyItem(services, item, {
					sourceProfileId: activeProfile.id,
					targetProfileId,
					title: item.title,
				});
		});
		if (isCopied) showToast({ message: t("copy.done", { count: targetIds.length }), tone: "success" });
	}

	return (
		<>
			<RowGroup isPlain>
				{otherProfiles.map((profile) => (
					<OptionRow
						key={profile.id}
						role="checkbox"
						icon="account-outline"
						label={getLearnerName(profile)}
						isSelected={targetIds.includes(profile.id)}
						onPress={() => toggleTarget(profile.id)}
					/>
				))}
			</RowGroup>
			<Button label={t("copy.submit")} isDisabled={targetIds.length === 0} onPress={copyToTargets} />
		</>
	);
}
