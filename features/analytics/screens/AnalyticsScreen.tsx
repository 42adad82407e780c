import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "@/shared/navigation/routes";
import { Button } from "@/ui/atoms/Button";
import { IconButton } from "@/ui/atoms/IconButton";
import { EmptyState } from "@/ui/molecules/EmptyState";
import { Notice } from "@/ui/molecules/Notice";
import { Screen } from "@/ui/molecules/Screen";
import { ScreenHeader } from "@/ui/molecules/ScreenHeader";
import { ScreenScroll } from "@/ui/molecules/ScreenScroll";
import { SegmentedControl } from "@/ui/molecules/SegmentedControl";
import { TILE_COLOURS } from "@/ui/tokens/colours";
import { SuggestionCard } from "../components/SuggestionCard";
import { TimelineCard } from "../components/TimelineCard";
import { ToolCounts } from "../components/ToolCounts";
import { TrendView } from "../components/TrendView";
import { WordSourcesCard } from "../components/WordSourcesCard";
import { useDocumentAnalytics, useReportPrinter } from "../hooks/useAnalytics";

const VIEWS = ["document", "trend"] as const;

export function AnalyticsScreen({ navigation, route }: ScreenProps<"Analytics">): ReactElement {
	const { t } = useTranslation("analytics");
	const analytics = useDocumentAnalytics(route.params.documentId);
	const printReport = useReportPrinter();
	const [view, setView] = useState<(typeof VIEWS)[number]>("document");
	const emptyState = (
		<EmptyState
			image="chart-line"
			tileColour={TILE_COLOURS.green}
			title={t("empty.title")}
			message={t("empty.message")}
		>
			<Button variant="secondary" label={t("empty.action")} onPress={navigation.goBack} />
		</EmptyState>
	);
	return (
		<Screen>
			<ScreenHeader title={t("title")} subtitle={analytics?.summary.title} onBack={navigation.goBack}>
				{analytics && (
					<IconButton icon="printer-outline" label={t("print")} onPress={() => printReport(analytics)} />
				)}
			</ScreenHeader>
			<ScreenScroll>
				<SegmentedControl
					label={t("view")}
					options={VIEWS.map((value) => ({ value, label: t(`views.${value}`) }))}
					value={view}
					onChange={setView}
				/>
				{view === "trend" && <TrendView emptyState={emptyState} />}
				{view === "document" && !analytics && emptyState}
				{view === "document" && analytics && (
					<>
						<SuggestionCard {...analytics.suggestion} />
						<WordSourcesCard summary={analytics.summary} />
						<TimelineCard summary={analytics.summary} />
						<ToolCounts counts={analytics.summary.counts} />
						<Notice message={t("suggestion.ruleOfThumb")} />
					</>
				)}
				<Notice icon="shield-lock-outline" message={t("recorded")} />
			</ScreenScroll>
		</Screen>
	);
}
