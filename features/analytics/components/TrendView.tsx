import { format } from "date-fns/format";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { formatPastTime } from "@/shared/items/formatPastTime";
import { AppText } from "@/ui/atoms/AppText";
import { Card } from "@/ui/atoms/Card";
import { ProgressBar } from "@/ui/atoms/ProgressBar";
import { FieldHeading } from "@/ui/molecules/FieldHeading";
import { RowGroup } from "@/ui/molecules/RowGroup";
import { useColours } from "@/ui/theme/theme";
import { useTrend } from "../hooks/useAnalytics";
import type { DocumentSummary } from "../model/writingSummary";
import { ThemedLineChart } from "./ThemedLineChart";
import { styles } from "./TrendView.styles";

function TrendChart({ trend }: { trend: DocumentSummary[] }): ReactElement {
	const { t } = useTranslation("analytics");
	const colours = useColours();
	const points = [...trend]
		.reverse()
		.map(({ typedPercentage, updatedAt }, index) => ({ index, typedPercentage, updatedAt }));
	if (points.length < 2) return <AppText tone="textSecondary">{t("trend.needsMore")}</AppText>;
	return (
		<ThemedLineChart
			description={t("trend.summary", {
				first: points[0]?.typedPercentage,
				last: points.at(-1)?.typedPercentage,
			})}
			data={points}
			xKey="index"
			series={[{ yKey: "typedPercentage", color: colours.accentText, area: true }]}
			yDomain={[0, 100]}
			formatXLabel={(index) => format(points[Number(index)]?.updatedAt ?? 0, "d MMM")}
			formatYLabel={(value) => t("trend.percentage", { value })}
		/>
	);
}

function TrendRow({ summary }: { summary: DocumentSummary }): ReactElement {
	const { t } = useTranslation(["analytics", "common"]);
	const details = [
		t("common:items.wordCount", { count: summary.wordCount }),
		t("minutes", { count: summary.minuteCount }),
		formatPastTime(summary.updatedAt, Date.now()),
	];
	return (
		<View style={styles.row}>
			<FieldHeading label={summary.title} value={t("trend.unaided", { value: summary.typedPercentage })} />
			<ProgressBar label={t("trend.title")} fraction={summary.typedPercentage / 100} />
			<AppText variant="caption" tone="textSecondary">
				{details.join(" · ")}
			</AppText>
		</View>
	);
}

export function TrendView({ emptyState }: { emptyState: ReactNode }): ReactNode {
	const { t } = useTranslation("analytics");
	const trend = useTrend();
	if (trend.length === 0) return emptyState;
	return (
		<>
			<Card>
				<FieldHeading label={t("trend.title")} value={t("trend.documentCount", { count: trend.length })} />
				<TrendChart trend={trend} />
			</Card>
			<RowGroup>
				{trend.map((summary) => (
					<TrendRow key={summary.id} summary={summary} />
				))}
			</RowGroup>
		</>
	);
}
