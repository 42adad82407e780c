import { i18next } from "@/locales/i18n";

/** Formats "11-14" as "Ages 11–14", or as "11–14" in the short style. */
export function formatAgeBand(ageBand: string, style: "long" | "short" = "long"): string {
	if (ageBand === "adult") return i18next.t("resources:ageBands.adult");
	return i18next.t(`resources:ageBands.${style}`, { range: ageBand.replace("-", "–") });
}
