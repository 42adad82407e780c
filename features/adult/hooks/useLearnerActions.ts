import { useTranslation } from "react-i18next";
import { renameProfile } from "@/db/repositories/profiles";
import type { Profile } from "@/db/schema/profiles";
import { usePlatform } from "@/platform/PlatformContext";
import { useAdultGate } from "@/shared/adultPin/useAdultGate";
import { applyStorageChange } from "@/shared/data/applyStorageChange";
import { useProfiles } from "@/shared/profiles/ProfileProvider";
import { requestConfirmation } from "@/ui/molecules/ConfirmationHost";
import { getLearnerName } from "../services/getLearnerName";
import { createLearner, deleteLearner } from "../services/learners";

interface LearnerActions {
	addLearner(name: string): Promise<void>;
	renameLearner(profile: Profile, name: string): void;
	confirmDeletion(profile: Profile): Promise<void>;
}

export function useLearnerActions(): LearnerActions {
	const { t } = useTranslation(["adult", "common"]);
	const services = usePlatform();
	const { profiles } = useProfiles();
	const { pinService, requestNewPin } = useAdultGate();

	async function offerPin(): Promise<void> {
		const isAccepted = await requestConfirmation({
			title: t("learners.offerPinTitle"),
			message: t("learners.offerPinMessage"),
			confirmLabel: t("pin.set"),
			cancelLabel: t("learners.notNow"),
		});
		if (isAccepted) await requestNewPin();
	}

	return {
		addLearner: async (name) => {
			const isSecondLearner = profiles.length === 1;
			const isAdded = await applyStorageChange(() => createLearner(services, name));
			if (isAdded && isSecondLearner && !pinService.hasPin()) await offerPin();
		},
		renameLearner: (profile, name) =>
			void applyStorageChange(() => renameProfile(services.database, profile.id, name)),
		confirmDeletion: async (profile) => {
			const isConfirmed = await requestConfirmation({
				title: t("learners.deleteTitle", { name: getLearnerName(profile) }),
				message: t("learners.deleteMessage"),
				confirmLabel: t("common:delete"),
				isDestructive: true,
			});
			if (isConfirmed) await applyStorageChange(() => deleteLearner(services, profile.id));
		},
	};
}
