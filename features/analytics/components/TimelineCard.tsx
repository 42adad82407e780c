import { type ReactElement, use } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/ui/atoms/Card";
import { FieldHeading } from "@/ui/molecules/FieldHeading";
import { ColourSchemeContext, useColours } from "@/ui/theme/theme";
import { TILE_COLOURS } from "@/ui/tokens/colours";
import type { WritingSummary } from "../model/writingSummary";
import { ThemedLineChart } from "./ThemedLineChart";

// The blue tile colour is too pale for a thin line on a white card.
const ASSISTED_LINE_COLOURS = { dark: TILE_COLOURS.blue, light: "#1F6FB2" };
// Keeps the axis ticks at whole words for a very short text.
const MIN_AXIS_WORD_COUNT = 10;

export function TimelineCard({ summary }: { summary: WritingSummary }): ReactElement {
	const { t } = useTranslation("analytics");
	const colours = useColours();
	const assistedColour = ASSISTED_LINE_COLOURS[use(ColourSchemeContext)];
	const { timeline, wordCount, minuteCount, counts } = summary;
	return (
		<Card>
			<FieldHeading label={t("timeline.title")} />
			<ThemedLineChart
				description={t("timeline.summary", {
					wordCount,
					minuteCount,
					assistedWordCount: wordCount - counts.typed_word,
				})}
				data={timeline}
				xKey="minuteCount"
				series={[
					{ yKey: "wordCount", label: t("timeline.all"), color: colours.accentText, area: true },
					{
						yKey: "assistedWordCount",
						label: t("timeline.assisted"),
						color: assistedColour,
						strokeDasharray: [6, 6],
					},
				]}
				yDomain={{ min: 0, max: Math.max(wordCount, MIN_AXIS_WORD_COUNT), nice: true }}
				formatXLabel={(minutes) => t("minutes", { count: Math.round(Number(minutes)) })}
				showDots={false}
				legend
			/>
		</Card>
	);
}
