import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { formatDuration } from "@/shared/audio/formatDuration";
import { AppText } from "@/ui/atoms/AppText";
import type { IconName } from "@/ui/atoms/Icon";
import { IconButton } from "@/ui/atoms/IconButton";
import { BAR_WIDTH, useStyles, WAVEFORM_HEIGHT } from "./RecorderPanel.styles";

interface RecorderPanelProps {
	/** From 0 to 1, one per bar. */
	levels: readonly number[];
	/** The share of the bars, from the left, that is highlighted. */
	activeFraction: number;
	positionSec: number;
	totalSec: number;
	message: string;
	button: { icon: IconName; label: string; variant: "accent" | "raised"; onPress(): void };
}

/** The waveform, the timer and the one large button of each recorder phase. */
export function RecorderPanel({
	levels,
	activeFraction,
	positionSec,
	totalSec,
	message,
	button,
}: RecorderPanelProps): ReactElement {
	const { t } = useTranslation("voiceNotes");
	const styles = useStyles();
	const bars = levels.map((level, index) => ({
		fraction: index / levels.length,
		height: Math.max(BAR_WIDTH, level * WAVEFORM_HEIGHT),
	}));
	return (
		<>
			<View style={styles.panel}>
				<View role="img" aria-label={t("level")} style={styles.waveform}>
					{bars.map(({ fraction, height }) => (
						<View
							key={fraction}
							style={[styles.bar, fraction < activeFraction && styles.activeBar, { height }]}
						/>
					))}
				</View>
				<View style={styles.time}>
					<AppText role="timer" variant="title" style={styles.digits}>
						{formatDuration(positionSec)}
					</AppText>
					<AppText tone="textSecondary">/ {formatDuration(totalSec)}</AppText>
				</View>
			</View>
			<AppText tone="textSecondary" isCentred>
				{message}
			</AppText>
			<IconButton {...button} size={72} iconSize={34} style={styles.mainButton} />
		</>
	);
}
