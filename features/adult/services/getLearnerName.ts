import type { Profile } from "@/db/schema/profiles";
import { i18next } from "@/locales/i18n";

export function getLearnerName(profile: Profile): string {
	return profile.name ?? i18next.t("adult:learners.defaultName");
}
