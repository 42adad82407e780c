import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { usePlatform } from "@/platform/PlatformContext";
import { loadFontFaceCss } from "@/shared/fonts/fontFaceCss";
import { createPageLayout, getDefaultPaperSize } from "@/shared/printing/paper";
import { useProfileId, useProfiles } from "@/shared/profiles/ProfileProvider";
import { useSettingsStore } from "@/shared/settings/useSettings";
import { showToast } from "@/ui/molecules/ToastHost";
import { type SupportSuggestion, suggestSupport } from "../model/supportSuggestion";
import type { DocumentSummary } from "../model/writingSummary";
import { loadDocumentSummary, loadTrend } from "../services/loadAnalytics";
import { REPORT_FONT_FAMILY, renderReportHtml } from "../services/reportHtml";

const REPORT_MARGIN = 48;

export interface DocumentAnalytics {
	summary: DocumentSummary;
	suggestion: SupportSuggestion;
}

/** The suggestion uses the settings at the time of opening, so applying it does not lead straight to another. */
export function useDocumentAnalytics(documentId: string | null): DocumentAnalytics | null {
	const { database } = usePlatform();
	const profileId = useProfileId();
	const settingsStore = useSettingsStore();
	return useMemo(() => {
		const summary = documentId === null ? null : loadDocumentSummary(database, profileId, documentId);
		return summary && { summary, suggestion: suggestSupport(summary, settingsStore.getState()) };
	}, [database, profileId, documentId, settingsStore]);
}

export function useTrend(): DocumentSummary[] {
	const { database } = usePlatform();
	const profileId = useProfileId();
	return useMemo(() => loadTrend(database, profileId), [database, profileId]);
}

export function useReportPrinter(): (analytics: DocumentAnalytics) => Promise<void> {
	const { t } = useTranslation("analytics");
	const { database, printer, assetReader, regionCode } = usePlatform();
	const { activeProfile } = useProfiles();
	return async (analytics) => {
		try {
			const page = createPageLayout(getDefaultPaperSize(regionCode), "portrait", REPORT_MARGIN);
			const report = {
				...analytics,
				learnerName: activeProfile.name,
				printedAt: Date.now(),
				trend: loadTrend(database, activeProfile.id),
			};
			const fontFaceCss = await loadFontFaceCss(assetReader, "lexend", REPORT_FONT_FAMILY);
			await printer.printHtml({ html: renderReportHtml(report, page, fontFaceCss), page });
		} catch (error) {
			console.warn(`Failed to print the report for documentId ${analytics.summary.id}`, error);
			showToast({ message: t("printFailed"), tone: "error" });
		}
	};
}
