import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { useLanguageData } from "@/shared/lexicon/useLanguageData";
import { IconButton } from "@/ui/atoms/IconButton";
import { useColours } from "@/ui/theme/theme";
import type { Viewport } from "../model/tileLayout";
import { PanelMessage } from "./PanelMessage";
import { type SuggestionSource, SuggestionTiles } from "./SuggestionTiles";

interface SuggestionsProps extends SuggestionSource {
	isTargetReady: boolean;
	viewport: Viewport;
}

/** The suggested words, or the state of the language data until it is ready. */
export function Suggestions({ isTargetReady, ...tilesProps }: SuggestionsProps): ReactElement {
	const { t } = useTranslation(["prediction", "common"]);
	const colours = useColours();
	const language = useLanguageData(isTargetReady);
	if (language.status === "ready") return <SuggestionTiles {...tilesProps} languageData={language.data} />;
	return (
		<PanelMessage message={t(language.status)}>
			{language.status === "loading" ? (
				<ActivityIndicator aria-hidden color={colours.accentText} />
			) : (
				<IconButton icon="refresh" variant="accent" label={t("common:retry")} onPress={language.retry} />
			)}
		</PanelMessage>
	);
}
