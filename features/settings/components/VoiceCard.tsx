import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { ACCENTS, GENDERS, RATE_RANGE } from "@/shared/settings/settings";
import { useSettingsStore } from "@/shared/settings/useSettings";
import { useSpeech } from "@/shared/speech/SpeechProvider";
import { Card } from "@/ui/atoms/Card";
import { IconButton } from "@/ui/atoms/IconButton";
import { FieldHeading } from "@/ui/molecules/FieldHeading";
import { RowGroup } from "@/ui/molecules/RowGroup";
import { SegmentedControl } from "@/ui/molecules/SegmentedControl";
import { SliderRow } from "@/ui/molecules/SliderRow";
import { SwitchRow } from "@/ui/molecules/SwitchRow";
import { styles } from "./VoiceCard.styles";

export function VoiceCard(): ReactElement {
	const { t } = useTranslation("settings");
	const speech = useSpeech();
	const store = useSettingsStore();
	const settings = useStore(store);
	return (
		<Card endsWithRows>
			<FieldHeading label={t("voice.title")} />
			<SegmentedControl
				label={t("voice.accent")}
				options={ACCENTS.map((value) => ({ value, label: t(`accents.${value}`) }))}
				value={settings.accent}
				onChange={(accent) => store.setState({ accent })}
			/>
			<View style={styles.genderRow}>
				<SegmentedControl
					label={t("voice.gender")}
					options={GENDERS.map((value) => ({ value, label: t(`voice.genders.${value}`) }))}
					value={settings.gender}
					onChange={(gender) => store.setState({ gender })}
					style={styles.gender}
				/>
				<IconButton
					icon="play"
					variant="raised"
					label={t("voice.preview")}
					onPress={() => speech.speakNow({ text: t("voice.previewText") })}
				/>
			</View>
			<SliderRow
				label={t("voice.speed")}
				{...RATE_RANGE}
				value={settings.rate}
				valueText={`${settings.rate.toFixed(1)}×`}
				onChange={(rate) => store.setState({ rate })}
			/>
			<RowGroup isPlain>
				<SwitchRow
					label={t("voice.readBack")}
					isOn={settings.readBack}
					onChange={(readBack) => store.setState({ readBack })}
				/>
				<SwitchRow
					label={t("voice.speakEachWord")}
					isOn={settings.speakEachWord}
					onChange={(speakEachWord) => store.setState({ speakEachWord })}
				/>
			</RowGroup>
		</Card>
	);
}
