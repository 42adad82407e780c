import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";
import type { ExamTools } from "@/db/schema/examSessions";
import { useSpeech } from "@/shared/speech/SpeechProvider";
import { AppText } from "@/ui/atoms/AppText";
import { Icon, type IconName } from "@/ui/atoms/Icon";
import { IconButton } from "@/ui/atoms/IconButton";
import { RowGroup } from "@/ui/molecules/RowGroup";
import { styles } from "./DeviceChecklist.styles";

interface ChecklistItemProps {
	icon: IconName;
	title: string;
	message: string;
	children?: ReactNode;
}

function ChecklistItem({ icon, title, message, children }: ChecklistItemProps): ReactElement {
	return (
		<View style={styles.item}>
			<Icon name={icon} tone="textSecondary" />
			<View style={styles.text}>
				<AppText>{title}</AppText>
				<AppText variant="caption" tone="textSecondary">
					{message}
				</AppText>
			</View>
			{children}
		</View>
	);
}

/** The preparations that only the adult can make. */
export function DeviceChecklist({ allowed }: { allowed: ExamTools }): ReactElement {
	const { t } = useTranslation("exam", { keyPrefix: "checklist" });
	const speech = useSpeech();
	return (
		<RowGroup>
			<ChecklistItem
				icon="cellphone-lock"
				title={t("lock.title")}
				message={t(Platform.OS === "ios" ? "lock.ios" : "lock.android")}
			/>
			<ChecklistItem icon="keyboard-outline" title={t("keyboard.title")} message={t("keyboard.message")} />
			{allowed.speech && (
				<ChecklistItem icon="headphones" title={t("voice.title")} message={t("voice.message")}>
					<IconButton
						icon="play"
						variant="raised"
						label={t("voice.play")}
						onPress={() => speech.speakNow({ text: t("voice.sample") })}
					/>
				</ChecklistItem>
			)}
			{allowed.dictation && (
				<ChecklistItem
					icon="microphone-outline"
					title={t("microphone.title")}
					message={t("microphone.message")}
				/>
			)}
		</RowGroup>
	);
}
