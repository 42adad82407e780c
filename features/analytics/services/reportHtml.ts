import { format } from "date-fns/format";
import escapeHtml from "escape-html";
import { i18next } from "@/locales/i18n";
import type { PageLayout } from "@/platform/Printer";
import { createPageCss } from "@/shared/printing/paper";
import { MIN_WORD_COUNT, type SupportSuggestion } from "../model/supportSuggestion";
import {
	type DocumentSummary,
	TOOL_EVENT_TYPES,
	WORD_SOURCES,
	type WritingSummary,
} from "../model/writingSummary";

export const REPORT_FONT_FAMILY = "Report";

interface Report {
	/** Null for the unnamed default profile. */
	learnerName: string | null;
	printedAt: number;
	summary: DocumentSummary;
	suggestion: SupportSuggestion;
	trend: DocumentSummary[];
}

const CHART_WIDTH = 480;
const CHART_HEIGHT = 100;
const REPORT_CSS = `body{margin:0;color:#14161B;font:10.5pt/1.45 ${REPORT_FONT_FAMILY},sans-serif;overflow-wrap:anywhere}
h1{margin:0;font-size:22pt}
h2{margin:16pt 0 6pt;font-size:13pt;break-after:avoid}
p{margin:0}
aside{margin-top:14pt;padding:10pt 14pt;border:1.5pt solid;border-radius:10pt}
table{width:100%;border-collapse:collapse}
tr{break-inside:avoid}
th,td{padding:3.5pt 0 3.5pt 12pt;border-bottom:0.5pt solid #999;text-align:right;white-space:nowrap}
th:first-child,td:first-child{padding-left:0;text-align:left;white-space:normal}
svg{width:100%;font-size:9px}
polyline{fill:none;stroke:#14161B;stroke-width:1.5}
footer{margin-top:14pt;font-size:9pt}`;

const t = i18next.getFixedT(null, "analytics");

function renderRow(cells: (string | number)[], tagName = "td"): string {
	return `<tr>${cells.map((cell) => `<${tagName}>${escapeHtml(cell.toLocaleString())}</${tagName}>`).join("")}</tr>`;
}

function renderCounts({ counts, wordCount, minuteCount }: WritingSummary): string {
	const rows = [
		[t("report.timeWriting"), t("minutes", { count: minuteCount })],
		[t("report.wordsWritten"), wordCount],
		...[...WORD_SOURCES, ...TOOL_EVENT_TYPES].map((type) => [t(`counts.${type}`), counts[type]]),
	];
	return `<table>${rows.map((cells) => renderRow(cells)).join("")}</table>`;
}

/** Solid and dashed lines keep the two series apart on a black-and-white printer. */
function renderTimeline({ timeline, wordCount, minuteCount }: WritingSummary): string {
	const totalMinutes = timeline.at(-1)?.minuteCount || 1;
	const plotSeries = (series: "wordCount" | "assistedWordCount"): string =>
		timeline
			.map(
				(point) =>
					`${(CHART_WIDTH * point.minuteCount) / totalMinutes},${CHART_HEIGHT * (1 - point[series] / (wordCount || 1))}`,
			)
			.join(" ");
	const labelY = CHART_HEIGHT + 14;
	return `<svg viewBox="-40 -8 ${CHART_WIDTH + 44} ${CHART_HEIGHT + 28}">
<path d="M0 0V${CHART_HEIGHT}H${CHART_WIDTH}" fill="none" stroke="#999"/>
<polyline points="${plotSeries("wordCount")}"/><polyline points="${plotSeries("assistedWordCount")}" stroke-dasharray="4 3"/>
<text x="-5" y="4" text-anchor="end">${wordCount}</text>
<text y="${labelY}">— ${escapeHtml(t("timeline.all"))} &emsp; - - ${escapeHtml(t("timeline.assisted"))}</text>
<text x="${CHART_WIDTH}" y="${labelY}" text-anchor="end">${escapeHtml(t("minutes", { count: minuteCount }))}</text></svg>`;
}

function renderTrend(trend: DocumentSummary[]): string {
	const header = renderRow(
		[t("report.document"), t("report.date"), t("report.wordsWritten"), t("trend.title")],
		"th",
	);
	const rows = trend.map(({ title, updatedAt, wordCount, typedPercentage }) =>
		renderRow([
			title,
			format(updatedAt, "d MMM yyyy"),
			wordCount,
			t("trend.percentage", { value: typedPercentage }),
		]),
	);
	return `<table><thead>${header}</thead>${rows.join("")}</table>`;
}

export function renderReportHtml(
	{ learnerName, printedAt, summary, suggestion, trend }: Report,
	page: PageLayout,
	fontFaceCss: string,
): string {
	const title = escapeHtml(t("report.title"));
	const subtitle = [learnerName, format(printedAt, "d MMMM yyyy")].filter(Boolean).join(" · ");
	const verdict = t(`suggestion.titles.${suggestion.verdict}`);
	const reason = t(`suggestion.reasons.${suggestion.reason}`, { minWordCount: MIN_WORD_COUNT });
	return `<!doctype html><html lang="en"><head><meta charset="utf-8"><title>${title}</title>
<style>${createPageCss(page)}${fontFaceCss}${REPORT_CSS}</style></head><body>
<h1>${title}</h1><p>${escapeHtml(subtitle)}</p>
<aside><b>${escapeHtml(verdict)}</b><p>${escapeHtml(reason)}</p></aside>
<h2>${escapeHtml(summary.title)}</h2>${renderCounts(summary)}
<h2>${escapeHtml(t("timeline.title"))}</h2>${renderTimeline(summary)}
<h2>${escapeHtml(t("report.recent"))}</h2>${renderTrend(trend)}
<footer>${escapeHtml(t("suggestion.ruleOfThumb"))}</footer></body></html>`;
}
