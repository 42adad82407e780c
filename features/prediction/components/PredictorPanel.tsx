import { type ReactElement, useEffect, useMemo, useState } from "react";
import { type LayoutRectangle, useWindowDimensions, View } from "react-native";
import type { Rectangle } from "@/shared/editor/messages";
import { useSettings } from "@/shared/settings/useSettings";
import { getWordTileHeight } from "@/ui/molecules/wordLayout";
import { usePanelFrame } from "../hooks/usePanelFrame";
import { AREA_MARGIN, getPanelLayout, getViewport, type PanelArea } from "../model/panelFrame";
import { FloatingFrame } from "./FloatingFrame";
import { styles } from "./PredictorPanel.styles";
import { Suggestions } from "./Suggestions";
import type { SuggestionSource } from "./SuggestionTiles";

interface PredictorPanelProps extends SuggestionSource {
	/** The language data starts to load when this is true, so that it does not delay the editor. */
	isTargetReady: boolean;
	/** Receives the frame that the caret must stay clear of, or null. Must keep its identity between renders. */
	onFrameChange(frame: Rectangle | null): void;
}

function PositionedPanel({
	area,
	onFrameChange,
	...suggestionsProps
}: PredictorPanelProps & { area: PanelArea }): ReactElement {
	const panelFrame = usePanelFrame(area);
	const { frame } = panelFrame;
	useEffect(() => onFrameChange(frame), [onFrameChange, frame]);
	useEffect(() => () => onFrameChange(null), [onFrameChange]);

	return (
		<>
			{getPanelLayout(area) === "beside" && <View style={{ width: frame.w + 2 * AREA_MARGIN }} />}
			<FloatingFrame panelFrame={panelFrame} target={suggestionsProps.target}>
				<Suggestions {...suggestionsProps} viewport={getViewport(frame, area)} />
			</FloatingFrame>
		</>
	);
}

/** The floating predictor. Render it after the page, in a parent that lays its children out in a row. */
export function PredictorPanel(props: PredictorPanelProps): ReactElement {
	const [size, setSize] = useState<LayoutRectangle | null>(null);
	const lineHeight = useSettings((settings) => settings.fontSize * settings.lineSpacing);
	const tileHeight = getWordTileHeight(useWindowDimensions().fontScale);
	const area = useMemo(
		() => size && { width: size.width, height: size.height, lineHeight, tileHeight },
		[size, lineHeight, tileHeight],
	);
	return (
		<>
			<View
				testID="predictor-area"
				style={styles.area}
				onLayout={(event) => setSize(event.nativeEvent.layout)}
			/>
			{area && area.height > 0 && <PositionedPanel {...props} area={area} />}
		</>
	);
}
