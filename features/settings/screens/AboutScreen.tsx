import Constants from "expo-constants";
import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { ScreenProps } from "@/shared/navigation/routes";
import { useSpeech } from "@/shared/speech/SpeechProvider";
import { AppText } from "@/ui/atoms/AppText";
import { IconButton } from "@/ui/atoms/IconButton";
import { EmptyState } from "@/ui/molecules/EmptyState";
import { FieldHeading } from "@/ui/molecules/FieldHeading";
import { ListRow } from "@/ui/molecules/ListRow";
import { RowGroup } from "@/ui/molecules/RowGroup";
import { Screen } from "@/ui/molecules/Screen";
import { ScreenHeader } from "@/ui/molecules/ScreenHeader";
import { ScreenScroll } from "@/ui/molecules/ScreenScroll";
import { styles } from "./AboutScreen.styles";

const PRIVACY_TOPICS = ["device", "events", "online"] as const;
const CREDIT_TOPICS = ["prediction", "words", "fonts", "pictures", "resources"] as const;

export function AboutScreen({ navigation }: ScreenProps<"About">): ReactElement {
	const { t } = useTranslation(["settings", "common"]);
	const speech = useSpeech();
	useEffect(() => () => void speech.stop(), [speech]);
	return (
		<Screen>
			<ScreenHeader title={t("about.title")} onBack={navigation.goBack} />
			<ScreenScroll>
				<EmptyState
					image="fountain-pen-tip"
					title={t("about.name")}
					message={t("about.version", { version: Constants.expoConfig?.version })}
				/>
				<FieldHeading variant="heading" label={t("about.privacyTitle")} />
				<RowGroup>
					{PRIVACY_TOPICS.map((topic) => (
						<View key={topic} style={styles.topic}>
							<View style={styles.topicHeader}>
								<AppText variant="strong" style={styles.topicTitle}>
									{t(`about.privacy.${topic}.title`)}
								</AppText>
								<IconButton
									icon="volume-high"
									iconSize={20}
									variant="raised"
									label={t("common:hearWord", { word: t(`about.privacy.${topic}.title`) })}
									onPress={() => speech.speakNow({ text: t(`about.privacy.${topic}.text`) })}
								/>
							</View>
							<AppText tone="textSecondary">{t(`about.privacy.${topic}.text`)}</AppText>
						</View>
					))}
				</RowGroup>
				<FieldHeading variant="heading" label={t("about.creditsTitle")} />
				<RowGroup>
					{CREDIT_TOPICS.map((topic) => (
						<View key={topic} style={styles.topic}>
							<AppText variant="strong">{t(`about.credits.${topic}.title`)}</AppText>
							<AppText variant="caption" tone="textSecondary">
								{t(`about.credits.${topic}.text`)}
							</AppText>
						</View>
					))}
					<ListRow label={t("about.licences")} onPress={() => navigation.navigate("Licences")} />
				</RowGroup>
			</ScreenScroll>
		</Screen>
	);
}
