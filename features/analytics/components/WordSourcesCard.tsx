import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "@/ui/atoms/AppText";
import { Card } from "@/ui/atoms/Card";
import { TILE_COLOURS } from "@/ui/tokens/colours";
import { WORD_SOURCES, type WritingSummary } from "../model/writingSummary";
import { styles } from "./WordSourcesCard.styles";

const SOURCE_COLOURS = {
	typed_word: TILE_COLOURS.lime,
	predicted_word: TILE_COLOURS.blue,
	vocab_word: TILE_COLOURS.orange,
	dictation: TILE_COLOURS.purple,
};

function Total({ value, unit }: { value: number; unit: string }): ReactElement {
	return (
		<AppText variant="title">
			{value.toLocaleString()}{" "}
			<AppText variant="caption" tone="textSecondary" style={styles.unit}>
				{unit}
			</AppText>
		</AppText>
	);
}

export function WordSourcesCard({ summary }: { summary: WritingSummary }): ReactElement {
	const { t } = useTranslation("analytics");
	const { counts, wordCount, minuteCount } = summary;
	return (
		<Card>
			<View style={styles.totals}>
				<Total value={wordCount} unit={t("words", { count: wordCount })} />
				<Total value={minuteCount} unit={t("minutesWriting")} />
			</View>
			<View style={styles.bar}>
				{WORD_SOURCES.filter((source) => counts[source] > 0).map((source) => (
					<View
						key={source}
						style={[styles.segment, { flex: counts[source], backgroundColor: SOURCE_COLOURS[source] }]}
					/>
				))}
			</View>
			{WORD_SOURCES.map((source) => (
				<View
					key={source}
					accessible
					role="group"
					aria-label={t("figure", { label: t(`counts.${source}`), value: counts[source] })}
					style={styles.source}
				>
					<View style={[styles.dot, { backgroundColor: SOURCE_COLOURS[source] }]} />
					<AppText style={styles.sourceName}>{t(`counts.${source}`)}</AppText>
					<AppText variant="strong">{counts[source].toLocaleString()}</AppText>
				</View>
			))}
		</Card>
	);
}
