import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { requestConfirmation } from "@/ui/molecules/ConfirmationHost";
import type { Autosave } from "./Autosave";

/** Asks before the screen closes with changes that cannot be saved. */
export function useFailedSaveGuard<Value>(autosave: Autosave<Value>): void {
	const { t } = useTranslation("editor");
	const navigation = useNavigation();
	const hasFailed = useStore(autosave.statusStore, (status) => status === "failed");

	async function confirmAndLeave(action: NavigationAction): Promise<void> {
		const canLeave =
			autosave.flush() ||
			(await requestConfirmation({
				title: t("save.leaveTitle"),
				message: t("save.leaveMessage"),
				confirmLabel: t("save.leave"),
				cancelLabel: t("save.stay"),
				isDestructive: true,
			}));
		if (canLeave) navigation.dispatch(action);
	}

	usePreventRemove(hasFailed, ({ data }) => confirmAndLeave(data.action));

	// Covers a first failure in the save that Back triggers. A swipe has already removed the native screen by then.
	useEffect(() =>
		navigation.addListener("beforeRemove", (event) => {
			if (hasFailed || event.data.action.type !== "GO_BACK" || autosave.flush()) return;
			event.preventDefault();
			void confirmAndLeave(event.data.action);
		}),
	);
}
