import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import type { WorkspaceFile } from "@/api/contract/library";
import { useWriterFont } from "@/shared/fonts/useWriterFont";
import { useSettings } from "@/shared/settings/useSettings";
import { useSpeech } from "@/shared/speech/SpeechProvider";
import { getCellTextStyle, LINK_OPACITY } from "@/shared/workspace/cellAppearance";
import { getBounds } from "@/shared/workspace/model/geometry";
import { createLinkPath, LINK_WIDTH, needsArrowheads } from "@/shared/workspace/model/linkPath";
import { fitViewport, projectPoint } from "@/shared/workspace/model/viewport";
import { Touchable } from "@/ui/atoms/Touchable";
import { SPACING } from "@/ui/tokens/layout";
import { useStyles } from "./WorkspacePreview.styles";

/** Draws a library workspace at the width of its parent, as tall as that needs. Tapping a cell speaks it. */
export function WorkspacePreview({ file }: { file: Pick<WorkspaceFile, "cells" | "links"> }): ReactElement {
	const { t } = useTranslation("common");
	const styles = useStyles();
	const speech = useSpeech();
	const font = useWriterFont();
	const textColour = useSettings((settings) => settings.textColour);
	const bgColour = useSettings((settings) => settings.bgColour);
	const [width, setWidth] = useState(0);

	const bounds = getBounds(file.cells);
	const { scale } = fitViewport(bounds, { w: width, h: Number.MAX_SAFE_INTEGER }, 1);
	const height = bounds.h * scale + 2 * SPACING.xl;
	const viewport = fitViewport(bounds, { w: width, h: height }, 1);
	const layerOrigin = projectPoint(bounds, viewport);
	const framesByCellId = Object.fromEntries(file.cells.map((cell) => [cell.id, cell]));

	return (
		<View
			onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
			style={[styles.page, { height, backgroundColor: bgColour }]}
		>
			<Svg aria-hidden width={width} height={height}>
				<Path
					d={createLinkPath(file.links, framesByCellId, viewport, needsArrowheads(file.links))}
					fill="none"
					stroke={textColour}
					strokeOpacity={LINK_OPACITY}
					strokeWidth={LINK_WIDTH * scale}
				/>
			</Svg>
			<View
				style={[
					styles.layer,
					{ left: layerOrigin.x, top: layerOrigin.y, width: bounds.w, height: bounds.h },
					{ transform: [{ scale }] },
				]}
			>
				{file.cells.map((cell, index) => {
					const cellStyle = [
						styles.cell,
						{ left: cell.x - bounds.x, top: cell.y - bounds.y, width: cell.w, height: cell.h },
						{ backgroundColor: cell.colour },
					];
					if (cell.text === "") return <View key={cell.id} style={cellStyle} />;
					return (
						<Touchable
							key={cell.id}
							aria-label={t("hearWord", { word: cell.text })}
							onPress={() => speech.speakNow({ text: cell.text })}
							style={cellStyle}
						>
							<Text allowFontScaling={false} style={getCellTextStyle(font, index === 0)}>
								{cell.text}
							</Text>
						</Touchable>
					);
				})}
			</View>
		</View>
	);
}
