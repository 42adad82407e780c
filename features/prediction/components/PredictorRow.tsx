import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { useAllowedTools } from "@/shared/tools/AllowedToolsContext";
import { getWordTileHeight } from "@/ui/molecules/wordLayout";
import { PANEL_PADDING } from "../model/panelFrame";
import { Suggestions } from "./Suggestions";
import type { SuggestionSource } from "./SuggestionTiles";

/** The predictor as one scrolling row, to dock above the keyboard. */
export function PredictorRow(source: SuggestionSource): ReactElement | null {
	const { t } = useTranslation("prediction");
	const { width, fontScale } = useWindowDimensions();
	const height = getWordTileHeight(fontScale);
	if (!useAllowedTools().prediction) return null;
	return (
		<View role="region" aria-label={t("panel")} style={{ height, margin: PANEL_PADDING }}>
			<Suggestions {...source} isTargetReady viewport={{ width: width - 2 * PANEL_PADDING, height }} />
		</View>
	);
}
