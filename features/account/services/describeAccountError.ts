import { getApiErrorCode } from "@/api/ApiError";
import { i18next } from "@/locales/i18n";

/** Returns what to tell the learner about a failed sign-in or account request. */
export function describeAccountError(error: unknown): string {
	const code = getApiErrorCode(error);
	switch (code) {
		case null:
			return i18next.t("changeFailed");
		case "invalidCode":
		case "rateLimited":
		case "timeout":
		case "unreachable":
		case "unauthorized":
			return i18next.t(`account:errors.${code}`);
		default:
			return i18next.t("account:errors.refused");
	}
}
