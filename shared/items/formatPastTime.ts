import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { format } from "date-fns/format";
import { isSameYear } from "date-fns/isSameYear";
import { i18next } from "@/locales/i18n";

/** Describes `time` relative to `now`: "2 minutes ago", "Yesterday", "Tuesday" or "4 Jan". */
export function formatPastTime(time: number, now: number): string {
	const minuteCount = differenceInMinutes(now, time);
	const dayCount = differenceInCalendarDays(now, time);
	if (minuteCount < 1) return i18next.t("time.justNow");
	if (minuteCount < 60) return i18next.t("time.minutesAgo", { count: minuteCount });
	if (dayCount === 0) return i18next.t("time.hoursAgo", { count: Math.floor(minuteCount / 60) });
	if (dayCount === 1) return i18next.t("time.yesterday");
	if (dayCount < 7) return format(time, "EEEE");
	return format(time, isSameYear(time, now) ? "d MMM" : "d MMM yyyy");
}
