import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { usePlatform } from "@/platform/PlatformContext";
import type { RecognitionOutcome } from "@/platform/SpeechRecognizer";
import { useAudioFocus } from "@/shared/audio/AudioFocusContext";
import { useStopOnLeave } from "@/shared/audio/useStopOnLeave";
import type { AppBridge } from "@/shared/editor/messages";
import { useLanguageData } from "@/shared/lexicon/useLanguageData";
import { getSpellingVariant } from "@/shared/settings/settings";
import { useSettingsStore } from "@/shared/settings/useSettings";
import type { TextTarget } from "@/shared/text/TextTarget";
import { requestConfirmation } from "@/ui/molecules/ConfirmationHost";
import { showToast } from "@/ui/molecules/ToastHost";
import { formatTranscript } from "../model/formatTranscript";
import { isLowercaseWord } from "../model/isLowercaseWord";
import { DictationSession } from "../services/DictationSession";

interface DictationTarget extends TextTarget {
	bridge: AppBridge;
	subscribeBeforeFlush(listener: () => void): () => void;
}

export interface Dictation {
	session: DictationSession;
	isListening: boolean;
	isPermissionDenied: boolean;
	startDictation(): void;
	dismissDenial(): void;
	/** Returns `transcript` as it would be inserted at the caret. */
	formatAtCaret(transcript: string): string;
}

const LANGUAGE_TAGS = { US: "en-US", UK: "en-GB", AU: "en-AU" };

export function useDictation(target: DictationTarget): Dictation {
	const { t } = useTranslation("dictation");
	const { speechRecognizer } = usePlatform();
	const navigation = useNavigation();
	const audioFocus = useAudioFocus();
	const settingsStore = useSettingsStore();
	const [session] = useState(() => new DictationSession(speechRecognizer, audioFocus));
	const isListening = useStore(session.store, (state) => state.isListening);
	const [isPermissionDenied, setIsPermissionDenied] = useState(false);
	// The lexicon can finish loading after listening has begun.
	const languageData = useLanguageData(isListening);
	const languageDataRef = useRef(languageData);
	useEffect(() => {
		languageDataRef.current = languageData;
	});

	useStopOnLeave(session);
	// A flush precedes leaving the screen or the answer, so what was heard must be in the text by then.
	useEffect(() => target.subscribeBeforeFlush(() => void session.stop()), [target, session]);

	function formatAtCaret(transcript: string): string {
		const state = languageDataRef.current;
		return formatTranscript(transcript, {
			textBefore: target.getCaretContext().textBefore,
			isLowercaseWord: (word) => state.status === "ready" && isLowercaseWord(state.data.lexicon, word),
		});
	}

	function reportOutcome(outcome: RecognitionOutcome): void {
		setIsPermissionDenied(outcome === "denied");
		if (outcome === "unavailable") showToast({ message: t("unavailable"), tone: "error" });
	}

	async function requestOnlineConsent(): Promise<boolean> {
		if (settingsStore.getState().allowsOnlineDictation) return true;
		const allowsOnlineDictation = await requestConfirmation({
			title: t("consent.title"),
			message: t("consent.message"),
			confirmLabel: t("consent.confirm"),
			cancelLabel: t("consent.cancel"),
		});
		settingsStore.setState({ allowsOnlineDictation });
		return allowsOnlineDictation;
	}

	async function requestListening(): Promise<void> {
		const language = LANGUAGE_TAGS[getSpellingVariant(settingsStore.getState())];
		const mode = await speechRecognizer.getMode(language);
		if (mode === null) return reportOutcome("unavailable");
		if (mode === "online" && !(await requestOnlineConsent())) return;
		if (!(await speechRecognizer.requestPermission(mode))) return reportOutcome("denied");
		setIsPermissionDenied(false);
		if (!navigation.isFocused()) return;
		await session.startListening({
			language,
			mode,
			onTranscript: (transcript) => target.insertText(formatAtCaret(transcript), "dictation"),
			onEnd: (outcome, hasTranscript) => {
				if (hasTranscript) target.bridge.send({ type: "completeSentence" });
				reportOutcome(outcome);
			},
		});
	}

	function startDictation(): void {
		requestListening().catch((error: unknown) => {
			console.warn("Failed to start dictation", error);
			void session.stop();
			reportOutcome("unavailable");
		});
	}

	return {
		session,
		isListening,
		isPermissionDenied,
		startDictation,
		dismissDenial: () => setIsPermissionDenied(false),
		formatAtCaret,
	};
}
