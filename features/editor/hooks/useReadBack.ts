import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useMemo } from "react";
import { useTranslation } from "react-i18next";
import type { RecordWritingEvent } from "@/shared/events/useWritingEventRecorder";
import { useSettingsStore } from "@/shared/settings/useSettings";
import { useSpeech } from "@/shared/speech/SpeechProvider";
import { showToast } from "@/ui/molecules/ToastHost";
import type { EditorController } from "../services/EditorController";
import { ReadBack } from "../services/ReadBack";

/** Reads back while the screen has focus. `recordEvent` must keep its identity between renders. */
export function useReadBack({ bridge }: EditorController, recordEvent: RecordWritingEvent): ReadBack {
	const { t } = useTranslation("editor");
	const speech = useSpeech();
	const settingsStore = useSettingsStore();
	const readBack = useMemo(
		() =>
			new ReadBack({
				bridge,
				speech,
				settingsStore,
				recordEvent,
				onEmptyReading: () => showToast({ message: t("toolbar.nothingToSpeak") }),
			}),
		[bridge, speech, settingsStore, recordEvent, t],
	);
	useFocusEffect(useCallback(() => readBack.connect(), [readBack]));
	return readBack;
}
