import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { RecorderProps } from "@/shared/audio/recording";
import { PermissionDenied } from "@/shared/permissions/PermissionDenied";
import { Button } from "@/ui/atoms/Button";
import { EmptyState } from "@/ui/molecules/EmptyState";
import { Sheet } from "@/ui/molecules/Sheet";
import { TILE_COLOURS } from "@/ui/tokens/colours";
import { type Recorder, useRecorder } from "../hooks/useRecorder";
import { getRecentLevels } from "../model/levels";
import { MAX_DURATION_SEC } from "../services/RecorderSession";
import { DraftReview } from "./DraftReview";
import { RecorderPanel } from "./RecorderPanel";

function RecorderPhase({ recorder }: { recorder: Recorder }): ReactElement {
	const { t } = useTranslation(["voiceNotes", "common"]);
	const { state, session } = recorder;
	const reopenRecorder = (): void => void session.openRecorder();
	switch (state.phase) {
		case "opening":
		case "ready":
			return (
				<RecorderPanel
					levels={getRecentLevels([])}
					activeFraction={0}
					positionSec={0}
					totalSec={MAX_DURATION_SEC}
					message={t("ready")}
					button={{
						icon: "microphone",
						label: t("record"),
						variant: "accent",
						onPress: () => void session.startRecording(),
					}}
				/>
			);
		case "recording":
			return (
				<RecorderPanel
					levels={getRecentLevels(state.levels)}
					activeFraction={1}
					positionSec={state.durationMs / 1000}
					totalSec={MAX_DURATION_SEC}
					message={t("recording")}
					button={{
						icon: "stop",
						label: t("stop"),
						variant: "accent",
						onPress: () => void session.finishRecording("stopped"),
					}}
				/>
			);
		case "review":
			return <DraftReview recorder={recorder} draft={state.draft} message={t(`review.${state.reason}`)} />;
		case "denied":
			return (
				<PermissionDenied
					icon="microphone-off"
					title={t("denied.title")}
					message={t("denied.message")}
					onRetry={reopenRecorder}
				/>
			);
		case "failed":
			return (
				<EmptyState
					image="microphone-question"
					tileColour={TILE_COLOURS.pink}
					title={t("failed.title")}
					message={t("failed.message")}
				>
					<Button label={t("common:retry")} onPress={reopenRecorder} />
				</EmptyState>
			);
	}
}

export function RecorderSheet(props: RecorderProps): ReactElement {
	const { t } = useTranslation("voiceNotes");
	const recorder = useRecorder(props);
	return (
		<Sheet isVisible={props.isVisible} title={t("title")} onClose={recorder.dismissRecorder}>
			<RecorderPhase recorder={recorder} />
		</Sheet>
	);
}
