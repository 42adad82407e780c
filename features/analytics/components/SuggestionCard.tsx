import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { shallow as isShallowEqual } from "zustand/shallow";
import { useSettings, useSettingsStore } from "@/shared/settings/useSettings";
import { AppText } from "@/ui/atoms/AppText";
import { Card } from "@/ui/atoms/Card";
import { Icon } from "@/ui/atoms/Icon";
import { LiveText } from "@/ui/atoms/LiveText";
import { Touchable } from "@/ui/atoms/Touchable";
import { DARK_COLOURS, ON_TILE_COLOUR, TILE_COLOURS } from "@/ui/tokens/colours";
import { MIN_WORD_COUNT, type SupportSuggestion } from "../model/supportSuggestion";
import { styles } from "./SuggestionCard.styles";

const VERDICT_COLOURS = {
	insufficient: TILE_COLOURS.yellow,
	raise: TILE_COLOURS.orange,
	keep: TILE_COLOURS.blue,
	lower: TILE_COLOURS.green,
};

export function SuggestionCard({ verdict, reason, change }: SupportSuggestion): ReactElement {
	const { t } = useTranslation("analytics");
	const settingsStore = useSettingsStore();
	const isApplied = useSettings((settings) => isShallowEqual(settings, { ...settings, ...change?.settings }));
	return (
		<Card style={[styles.card, { backgroundColor: VERDICT_COLOURS[verdict] }]}>
			<AppText role="heading" variant="heading" colour={ON_TILE_COLOUR}>
				{t(`suggestion.titles.${verdict}`)}
			</AppText>
			<AppText colour={ON_TILE_COLOUR}>
				{t(`suggestion.reasons.${reason}`, { minWordCount: MIN_WORD_COUNT })}
			</AppText>
			{change && !isApplied && (
				<Touchable
					onPress={() => settingsStore.setState(change.settings)}
					style={[styles.action, styles.button]}
				>
					<AppText variant="label" colour={DARK_COLOURS.text} style={styles.actionText}>
						{t(`suggestion.changes.${change.name}`, { readingLevel: change.settings.readingLevel })}
					</AppText>
				</Touchable>
			)}
			{change && isApplied && (
				<View style={styles.action}>
					<Icon name="check-circle" colour={ON_TILE_COLOUR} />
					<LiveText variant="label" colour={ON_TILE_COLOUR} style={styles.actionText}>
						{t("suggestion.applied")}
					</LiveText>
				</View>
			)}
		</Card>
	);
}
