import { createContext, type PropsWithChildren, type ReactElement, use, useEffect, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { usePlatform } from "@/platform/PlatformContext";
import { showToast } from "@/ui/molecules/ToastHost";
import { useAudioFocus } from "../audio/AudioFocusContext";
import { useSettingsStore } from "../settings/useSettings";
import { useAllowedTools } from "../tools/AllowedToolsContext";
import { SpeechController } from "./SpeechController";

const SpeechContext = createContext<SpeechController | null>(null);

export function SpeechProvider({ children }: PropsWithChildren): ReactElement {
	const { t } = useTranslation("common");
	const { speechSynthesizer } = usePlatform();
	const audioFocus = useAudioFocus();
	const settingsStore = useSettingsStore();
	const isEnabled = useAllowedTools().speech;
	const controller = useMemo(
		() =>
			new SpeechController({
				synthesizer: speechSynthesizer,
				audioFocus,
				settingsStore,
				isEnabled,
				onNotice: (notice) =>
					showToast({ message: t(`speech.${notice}`), tone: notice === "unavailable" ? "error" : "info" }),
			}),
		[speechSynthesizer, audioFocus, settingsStore, isEnabled, t],
	);
	useEffect(() => () => void controller.stop(), [controller]);
	return <SpeechContext value={controller}>{children}</SpeechContext>;
}

export function useSpeech(): SpeechController {
	const controller = use(SpeechContext);
	if (!controller) throw new Error("useSpeech requires a SpeechProvider");
	return controller;
}
