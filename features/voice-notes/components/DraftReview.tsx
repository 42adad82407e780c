import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { usePlaybackPosition } from "@/shared/audio/useVoiceNotePlayer";
import { Button } from "@/ui/atoms/Button";
import type { Recorder } from "../hooks/useRecorder";
import type { Draft } from "../services/DraftStore";
import { styles } from "./DraftReview.styles";
import { RecorderPanel } from "./RecorderPanel";

interface DraftReviewProps {
	recorder: Recorder;
	draft: Draft;
	message: string;
}

export function DraftReview({ recorder, draft, message }: DraftReviewProps): ReactElement {
	const { t } = useTranslation("voiceNotes");
	const { player, session } = recorder;
	const positionSec = usePlaybackPosition(player, draft.audioPath);
	const isPlaying = positionSec !== null;
	return (
		<>
			<RecorderPanel
				levels={draft.levels}
				activeFraction={(positionSec ?? 0) / draft.durationSec}
				positionSec={positionSec ?? 0}
				totalSec={draft.durationSec}
				message={message}
				button={{
					icon: isPlaying ? "stop" : "play",
					label: t(isPlaying ? "stopListening" : "listen"),
					variant: "raised",
					onPress: () => void player.togglePlayback(draft.audioPath),
				}}
			/>
			<View style={styles.actions}>
				<Button
					variant="secondary"
					label={t("recordAgain")}
					onPress={() => void session.startRecording()}
					style={styles.action}
				/>
				<Button icon="check" label={t("accept")} onPress={recorder.acceptDraft} style={styles.action} />
			</View>
		</>
	);
}
