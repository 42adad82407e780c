import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAdultGate } from "@/shared/adultPin/useAdultGate";
import { useProfiles } from "@/shared/profiles/ProfileProvider";
import { Touchable } from "@/ui/atoms/Touchable";
import { getLearnerName } from "../services/getLearnerName";
import { LearnerAvatar } from "./LearnerAvatar";

/** The active learner's avatar, which opens the list of learners. */
export function LearnersButton(): ReactElement {
	const { t } = useTranslation("adult");
	const navigation = useNavigation();
	const { activeProfile } = useProfiles();
	const { requestAdultAccess } = useAdultGate();

	async function openLearners(): Promise<void> {
		if (await requestAdultAccess("learners")) navigation.navigate("Learners");
	}

	return (
		<Touchable
			aria-label={t("learners.open", { name: getLearnerName(activeProfile) })}
			onPress={openLearners}
		>
			<LearnerAvatar profile={activeProfile} />
		</Touchable>
	);
}
