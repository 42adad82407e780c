import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { requestConfirmation } from "@/ui/molecules/ConfirmationHost";

/** While `warning` is not null, leaving the screen shows it and asks first. */
export function useLeaveConfirmation(warning: string | null): void {
	const { t } = useTranslation("vocabulary");
	const navigation = useNavigation();
	usePreventRemove(warning !== null, async ({ data }) => {
		const isConfirmed = await requestConfirmation({
			title: t("editor.unfinishedTitle"),
			message: warning ?? "",
			confirmLabel: t("editor.leave"),
			cancelLabel: t("editor.stay"),
			isDestructive: true,
		});
		if (isConfirmed) navigation.dispatch(data.action);
	});
}
