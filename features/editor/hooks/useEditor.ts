import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useLayoutEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { AppState } from "react-native";
import type { RichTextNode } from "@/db/schema/richText";
import type { RecordWritingEvent } from "@/shared/events/useWritingEventRecorder";
import { useAllowedTools } from "@/shared/tools/AllowedToolsContext";
import { showToast } from "@/ui/molecules/ToastHost";
import { type EditorContent, EditorController } from "../services/EditorController";
import { useCopiedTexts } from "./useCopiedTexts";
import { usePageAppearance } from "./usePageAppearance";

interface EditorOptions {
	/** A new value loads `initialBody` into the same WebView. */
	contentId: string;
	initialBody: RichTextNode;
	isPlainText?: boolean;
	isReadOnly?: boolean;
	autoFocus?: boolean;
	/** The accessible name of the text. */
	label?: string;
	placeholder?: string;
	recordEvent: RecordWritingEvent;
	/** The last edits before a change of `contentId` arrive afterwards, with their own `contentId`. */
	onChange(body: RichTextNode, contentId: string): void;
	/** Called once a flush has delivered every edit, as on leaving the screen or the foreground. */
	onFlush?(): void;
}

/** Returns a stable controller for `EditorPage`. Typing does not render the calling component. */
export function useEditor(options: EditorOptions): EditorController {
	const { t } = useTranslation("editor");
	const navigation = useNavigation();
	const { isReadOnly = false } = options;
	const isPasteRestricted = !useAllowedTools().isUnrestricted;
	const content: EditorContent = {
		contentId: options.contentId,
		body: options.initialBody,
		isPlainText: options.isPlainText ?? false,
		label: options.label ?? t("pageLabel"),
		placeholder: options.placeholder ?? t("placeholder"),
	};
	const [editor] = useState(() => new EditorController(content, options.autoFocus));
	useEffect(() => editor.openContent(content));
	usePageAppearance(editor);
	useCopiedTexts(editor);
	useLayoutEffect(() => {
		editor.applyPageSetting({ type: "setRestrictions", restrictions: { isReadOnly, isPasteRestricted } });
	}, [editor, isReadOnly, isPasteRestricted]);

	const getOptions = useEffectEvent(() => options);
	useEffect(() => {
		const unsubscribe = editor.bridge.subscribeAll({
			content: ({ body, contentId }) => getOptions().onChange(body, contentId),
			flushed: () => getOptions().onFlush?.(),
			writingEvent: ({ eventType, count }) => getOptions().recordEvent(eventType, count),
			pasteBlocked: () => showToast({ message: t("pasteBlocked") }),
			mediaNotPasted: () => showToast({ message: t("mediaNotPasted") }),
		});
		const removeBlurListener = navigation.addListener("blur", () => {
			editor.blur();
			void editor.flush();
		});
		const appStateSubscription = AppState.addEventListener("change", (appState) => {
			if (appState !== "active") void editor.flush();
		});
		return () => {
			if (editor.recoverUnsentEdit()) getOptions().onFlush?.();
			unsubscribe();
			removeBlurListener();
			appStateSubscription.remove();
		};
	}, [editor, navigation, t]);

	// An unmounted page cannot be flushed, so the word that it left unfinished is logged from its last snapshot.
	useEffect(
		() => () => {
			if (editor.store.getState().hasUnloggedWord) getOptions().recordEvent("typed_word");
		},
		[editor],
	);

	return editor;
}
