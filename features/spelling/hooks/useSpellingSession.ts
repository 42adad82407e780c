import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import type { SpellChecker } from "@/shared/spelling/SpellChecker";
import type { SelectedWord } from "@/shared/spelling/spellingMessages";
import { showToast } from "@/ui/molecules/ToastHost";
import { findSpellingIssues } from "../model/findSpellingIssues";
import type { SpellingEditor } from "../model/SpellingEditor";

interface SpellingSession {
	/** Kept after the selection ends, so that the sheet has content while it closes. */
	word: SelectedWord | null;
	isWordSelected: boolean;
	/** Stops underlining the selected word until the editor closes. */
	ignoreWord(): void;
}

/** Answers the page's check requests, and follows the word that it selects. A null `checker` turns spelling off. */
export function useSpellingSession(editor: SpellingEditor, checker: SpellChecker | null): SpellingSession {
	const { t } = useTranslation("spelling");
	const { bridge } = editor;
	const [ignoredKeys] = useState(() => new Set<string>());
	const [word, setWord] = useState<SelectedWord | null>(null);
	const [isWordSelected, setIsWordSelected] = useState(false);

	useEffect(() => {
		if (!checker) return;
		const enableSpelling = (): void => bridge.send({ type: "setSpellingEnabled", isEnabled: true });
		enableSpelling();
		return bridge.subscribeAll({
			loaded: enableSpelling,
			spellingCheckRequested: ({ requestId, text, range }) => {
				const issues = findSpellingIssues(checker, text, range).filter(({ key }) => !ignoredKeys.has(key));
				bridge.send({ type: "setSpellingIssues", requestId, issues });
			},
		});
	}, [bridge, checker, ignoredKeys]);

	// Separate from the effect above, so that underlines stay while a new checker rechecks them.
	useEffect(() => () => bridge.send({ type: "setSpellingEnabled", isEnabled: false }), [bridge]);

	useEffect(() => {
		let shouldRestoreFocus = false;
		return bridge.subscribeAll({
			loaded: () => setIsWordSelected(false),
			spellingWordSelected: (event) => {
				shouldRestoreFocus = event.hadFocus;
				setWord(event.word);
				setIsWordSelected(true);
			},
			spellingSelectionEnded: () => {
				setIsWordSelected(false);
				if (shouldRestoreFocus) editor.focus();
			},
			spellingReviewFinished: ({ issueCount }) => {
				setIsWordSelected(false);
				showToast({ message: t("review.finished", { count: issueCount }), tone: "success" });
			},
		});
	}, [bridge, editor, t]);

	function ignoreWord(): void {
		if (word?.issue) ignoredKeys.add(word.issue.key);
		bridge.send({ type: "acceptSelectedWord" });
	}

	return { word, isWordSelected, ignoreWord };
}
