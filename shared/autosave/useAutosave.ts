import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { AppState } from "react-native";
import { showToast } from "@/ui/molecules/ToastHost";
import { Autosave } from "./Autosave";
import { useFailedSaveGuard } from "./useFailedSaveGuard";

/**
 * Returns a stable Autosave that also flushes on leaving the screen or the foreground, and on unmount.
 * After a failed save, leaving the screen needs confirmation.
 */
export function useAutosave<Value>(saveValue: (value: Value) => void): Autosave<Value> {
	const { t } = useTranslation("editor");
	const navigation = useNavigation();
	const saveValueRef = useRef(saveValue);
	useEffect(() => {
		saveValueRef.current = saveValue;
	});
	const [autosave] = useState(() => new Autosave<Value>((value) => saveValueRef.current(value)));

	useEffect(() => {
		const removeBlurListener = navigation.addListener("blur", () => autosave.flush());
		const appStateSubscription = AppState.addEventListener("change", () => autosave.flush());
		return () => {
			removeBlurListener();
			appStateSubscription.remove();
			if (!autosave.flush()) showToast({ message: t("save.lost"), tone: "error" });
			autosave.discard();
		};
	}, [autosave, navigation, t]);

	useFailedSaveGuard(autosave);
	return autosave;
}
