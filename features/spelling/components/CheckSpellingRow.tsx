import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import type { AppBridge } from "@/shared/editor/messages";
import { useLanguageData } from "@/shared/lexicon/useLanguageData";
import { ListRow } from "@/ui/molecules/ListRow";

interface CheckSpellingRowProps {
	bridge: AppBridge;
	/** Called as the review starts, to close the menu. */
	onStart(): void;
}

/** The Document menu's row. It needs a mounted `SpellingSupport` on the same editor. */
export function CheckSpellingRow({ bridge, onStart }: CheckSpellingRowProps): ReactElement {
	const { t } = useTranslation("spelling");
	const language = useLanguageData();
	const [issueCount, setIssueCount] = useState<number | null>(null);
	useEffect(() => {
		const unsubscribe = bridge.subscribe("spellingIssuesCounted", (event) => setIssueCount(event.issueCount));
		bridge.send({ type: "countSpellingIssues" });
		return unsubscribe;
	}, [bridge]);

	function startReview(): void {
		onStart();
		bridge.send({ type: "startSpellingReview" });
	}

	return (
		<ListRow
			icon="spellcheck"
			label={t("review.title")}
			value={issueCount === null ? undefined : t("review.issueCount", { count: issueCount })}
			description={language.status === "failed" ? t("review.unavailable") : undefined}
			onPress={language.status === "failed" ? language.retry : startReview}
		/>
	);
}
