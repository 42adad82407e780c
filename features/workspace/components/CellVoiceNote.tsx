import type { ReactElement } from "react";
import { Text, View } from "react-native";
import { formatDuration } from "@/shared/audio/formatDuration";
import type { Recording } from "@/shared/audio/recording";
import { usePlaybackPosition } from "@/shared/audio/useVoiceNotePlayer";
import type { VoiceNotePlayer } from "@/shared/audio/VoiceNotePlayer";
import { Icon } from "@/ui/atoms/Icon";
import { DARK_COLOURS } from "@/ui/tokens/colours";
import { styles } from "./CellVoiceNote.styles";

/** Shows a note's length, or its position while it plays. The cell around it takes the tap. */
export function CellVoiceNote({
	voiceNote,
	player,
}: {
	voiceNote: Recording;
	player: VoiceNotePlayer;
}): ReactElement {
	const positionSec = usePlaybackPosition(player, voiceNote.audioPath);
	return (
		<View style={styles.chip}>
			<Icon name={positionSec === null ? "play" : "stop"} colour={DARK_COLOURS.accent} />
			<Icon name="waveform" size={22} colour={DARK_COLOURS.text} />
			<Text allowFontScaling={false} style={styles.time}>
				{formatDuration(positionSec ?? voiceNote.durationSec)}
			</Text>
		</View>
	);
}
