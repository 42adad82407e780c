import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { shallow } from "zustand/vanilla/shallow";
import { AppText } from "@/ui/atoms/AppText";
import { Icon } from "@/ui/atoms/Icon";
import { Touchable } from "@/ui/atoms/Touchable";
import type { PanelFrame } from "../hooks/usePanelFrame";
import { getPanelLayout, moveFrame, resizeFrame } from "../model/panelFrame";
import { useStyles } from "./FrameButtons.styles";

/** The height of a row of words with its gap. */
const STEP = 50;
const TWO_ROW_MIN_HEIGHT = 124;

const ADJUSTMENTS = {
	move: {
		transformFrame: moveFrame,
		buttons: [
			{ name: "left", icon: "arrow-left", x: -1, y: 0 },
			{ name: "up", icon: "arrow-up", x: 0, y: -1 },
			{ name: "down", icon: "arrow-down", x: 0, y: 1 },
			{ name: "right", icon: "arrow-right", x: 1, y: 0 },
		],
	},
	resize: {
		transformFrame: resizeFrame,
		buttons: [
			{ name: "narrower", icon: "arrow-collapse-horizontal", x: -1, y: 0 },
			{ name: "wider", icon: "arrow-expand-horizontal", x: 1, y: 0 },
			{ name: "shorter", icon: "arrow-collapse-vertical", x: 0, y: 1 },
			{ name: "taller", icon: "arrow-expand-vertical", x: 0, y: -1 },
		],
	},
} as const;

export type Adjustment = keyof typeof ADJUSTMENTS;

interface FrameButtonsProps {
	adjustment: Adjustment;
	panelFrame: PanelFrame;
}

/** Moves or resizes the panel in steps, for writers who cannot drag and for screen readers. */
export function FrameButtons({
	adjustment,
	panelFrame: { area, frame, saveFrame },
}: FrameButtonsProps): ReactElement {
	const { t } = useTranslation("prediction");
	const styles = useStyles();
	const { transformFrame, buttons } = ADJUSTMENTS[adjustment];
	const verticalStep = getPanelLayout(area) === "full" ? STEP : area.height;
	return (
		<View style={styles.row}>
			{buttons.map(({ name, icon, x, y }) => {
				const nextFrame = transformFrame(frame, x * STEP, y * verticalStep, area);
				return (
					<Touchable
						key={name}
						aria-label={t(`frame.${name}`)}
						disabled={shallow(frame, nextFrame)}
						onPress={() => saveFrame(nextFrame)}
						style={[styles.button, frame.h >= TWO_ROW_MIN_HEIGHT && styles.halfWidth]}
					>
						<Icon name={icon} size={20} />
						<AppText variant="toolbar">{t(`frame.${name}`)}</AppText>
					</Touchable>
				);
			})}
		</View>
	);
}
