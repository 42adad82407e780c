import { format } from "date-fns/format";
import { isSameDay } from "date-fns/isSameDay";
import type { CandidateDetails } from "@/db/schema/examSessions";
import { i18next } from "@/locales/i18n";
import { CANDIDATE_FIELDS, TOOL_NAMES } from "../model/examSetup";
import type { ExamScript } from "./examScript";

export interface RecordRow {
	label: string;
	/** Can be empty, or have several lines. */
	value: string;
}

const t = i18next.getFixedT(null, "exam");

function formatTimeSpan(durationMs: number): string {
	const secondCount = Math.max(1, Math.round(durationMs / 1000));
	const parts = [
		{ unit: "hours", count: Math.floor(secondCount / 3600) },
		{ unit: "minutes", count: Math.floor(secondCount / 60) % 60 },
		{ unit: "seconds", count: secondCount % 60 },
	] as const;
	return parts
		.filter(({ count }) => count > 0)
		.map(({ unit, count }) => t(`record.${unit}`, { count }))
		.join(" ");
}

/** Includes the date when it differs from that of `startedAt`. */
function formatTime(time: number, startedAt: number): string {
	return format(time, isSameDay(time, startedAt) ? "HH:mm:ss" : "d MMM, HH:mm:ss");
}

function describeExits({ exits, startedAt, endedAt }: ExamScript): string {
	if (exits.length === 0) return t("record.never");
	const lines = exits.map(({ leftAt, returnedAt, isRestart }) =>
		t(isRestart ? "record.restart" : "record.exit", {
			time: formatTime(leftAt, startedAt),
			duration: formatTimeSpan((returnedAt ?? endedAt) - leftAt),
		}),
	);
	return [t("record.exitCount", { count: exits.length }), ...lines].join("\n");
}

export function listCandidateRows(candidate: CandidateDetails): RecordRow[] {
	return CANDIDATE_FIELDS.map((field) => ({ label: t(`candidate.${field}`), value: candidate[field] }));
}

/** Returns the times, the tools allowed and the exits. */
export function listSessionRows(script: ExamScript): RecordRow[] {
	const { startedAt, endedAt, recoveryCodeUsedAt, allowed, barTitles, paper } = script;
	const toolLabels = TOOL_NAMES.filter((tool) => allowed[tool]).map((tool) => t(`tools.${tool}`));
	return [
		{ label: t("record.paper"), value: paper?.title ?? "" },
		{ label: t("record.date"), value: format(startedAt, "d MMMM yyyy") },
		{ label: t("record.started"), value: formatTime(startedAt, startedAt) },
		{ label: t("record.ended"), value: formatTime(endedAt, startedAt) },
		{ label: t("record.duration"), value: formatTimeSpan(endedAt - startedAt) },
		{ label: t("record.tools"), value: toolLabels.join(", ") || t("record.none") },
		{ label: t("setup.bars"), value: barTitles.map((title) => title ?? t("record.deletedBar")).join("\n") },
		{ label: t("record.exits"), value: describeExits(script) },
		{
			label: t("record.recoveryCode"),
			value: recoveryCodeUsedAt
				? t("record.usedAt", { time: formatTime(recoveryCodeUsedAt, startedAt) })
				: "",
		},
	].filter(({ value }) => value !== "");
}
