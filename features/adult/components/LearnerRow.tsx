import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Profile } from "@/db/schema/profiles";
import { AppText } from "@/ui/atoms/AppText";
import { IconButton } from "@/ui/atoms/IconButton";
import { SelectionMark } from "@/ui/atoms/SelectionMark";
import { Touchable } from "@/ui/atoms/Touchable";
import { getLearnerName } from "../services/getLearnerName";
import { LearnerAvatar } from "./LearnerAvatar";
import { styles } from "./LearnerRow.styles";

interface LearnerRowProps {
	profile: Profile;
	isActive: boolean;
	onSelect(): void;
	onOpenMenu(): void;
}

export function LearnerRow({ profile, isActive, onSelect, onOpenMenu }: LearnerRowProps): ReactElement {
	const { t } = useTranslation("adult");
	const name = getLearnerName(profile);
	return (
		<View style={styles.row}>
			<Touchable
				role="radio"
				aria-label={name}
				aria-checked={isActive}
				onPress={() => onSelect()}
				style={styles.learner}
			>
				<LearnerAvatar profile={profile} />
				<View style={styles.text}>
					<AppText variant="strong">{name}</AppText>
					<AppText variant="caption" tone="textSecondary">
						{t(isActive ? "learners.active" : "learners.switch")}
					</AppText>
				</View>
				<SelectionMark role="radio" isSelected={isActive} />
			</Touchable>
			<IconButton icon="dots-vertical" label={t("learners.optionsFor", { name })} onPress={onOpenMenu} />
		</View>
	);
}
