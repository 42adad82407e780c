import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useAllowedTools } from "@/shared/tools/AllowedToolsContext";
import { IconButton } from "@/ui/atoms/IconButton";
import { Slider } from "@/ui/atoms/Slider";
import { usePositionSlider } from "../hooks/usePositionSlider";
import type { ReaderSession } from "../hooks/useReaderSession";
import { styles } from "./controls.styles";
import { PlayButton } from "./PlayButton";
import { SpeedButton } from "./SpeedButton";
import { ZoomButton } from "./ZoomButton";

/** The Reader's lower controls. `isCompact` puts them in one row, for a phone in landscape. */
export function PlaybackBar({
	reader,
	isCompact,
}: {
	reader: ReaderSession;
	isCompact: boolean;
}): ReactElement {
	const { t } = useTranslation("reader");
	const { playback } = reader;
	const slider = usePositionSlider(reader);
	const canSpeak = useAllowedTools().speech;
	return (
		<View style={[styles.centred, styles.playbackBar, isCompact && styles.inline]}>
			<View style={[styles.inline, isCompact && styles.fill]}>
				<Slider {...slider} onChange={() => undefined} onRelease={slider.onChange} />
			</View>
			{canSpeak && (
				<View style={[styles.inline, styles.spread]}>
					<View style={styles.sideControl}>
						<SpeedButton />
					</View>
					<IconButton
						icon="skip-previous"
						iconSize={28}
						label={t("playback.previous")}
						onPress={() => playback.skipSentence(-1)}
					/>
					<PlayButton reader={reader} isLarge={!isCompact} />
					<IconButton
						icon="skip-next"
						iconSize={28}
						label={t("playback.next")}
						onPress={() => playback.skipSentence(1)}
					/>
					<View style={[styles.sideControl, styles.trailing]}>
						<ZoomButton reader={reader} />
					</View>
				</View>
			)}
		</View>
	);
}
