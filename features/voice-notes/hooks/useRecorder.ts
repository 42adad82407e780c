import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { usePlatform } from "@/platform/PlatformContext";
import { useAudioFocus } from "@/shared/audio/AudioFocusContext";
import type { RecorderProps, Recording } from "@/shared/audio/recording";
import { useStopOnLeave } from "@/shared/audio/useStopOnLeave";
import { useVoiceNotePlayer } from "@/shared/audio/useVoiceNotePlayer";
import type { VoiceNotePlayer } from "@/shared/audio/VoiceNotePlayer";
import { applyStorageChange } from "@/shared/data/applyStorageChange";
import { useProfileId } from "@/shared/profiles/ProfileProvider";
import { requestConfirmation } from "@/ui/molecules/ConfirmationHost";
import { DraftStore } from "../services/DraftStore";
import { RecorderSession, type RecorderState } from "../services/RecorderSession";

export interface Recorder {
	state: RecorderState;
	session: RecorderSession;
	player: VoiceNotePlayer;
	acceptDraft(): void;
	/** Closes the sheet. A recording that was not added is deleted only after confirmation, and otherwise added. */
	dismissRecorder(): void;
}

export function useRecorder({ isVisible, onClose, onAccept }: RecorderProps): Recorder {
	const { t } = useTranslation(["voiceNotes", "common"]);
	const { audioRecorder, fileStore } = usePlatform();
	const audioFocus = useAudioFocus();
	const profileId = useProfileId();
	const player = useVoiceNotePlayer();
	const [session] = useState(
		() =>
			new RecorderSession({ audioRecorder, audioFocus, draftStore: new DraftStore(fileStore, profileId) }),
	);
	const state = useStore(session.store);
	useStopOnLeave(session);
	useEffect(() => {
		if (isVisible) void session.openRecorder();
	}, [isVisible, session]);

	function closeSheet(): void {
		void player.stop();
		onClose();
	}

	async function addRecording(recording: Recording): Promise<boolean> {
		const isAdded = await applyStorageChange(() => onAccept(recording));
		if (isAdded) closeSheet();
		return isAdded;
	}

	function confirmDeletion(): Promise<boolean> {
		return requestConfirmation({
			title: t("discard.title"),
			message: t("discard.message"),
			confirmLabel: t("common:delete"),
			cancelLabel: t("discard.keep"),
			isDestructive: true,
		});
	}

	return {
		state,
		session,
		player,
		acceptDraft: () => void session.settleDraft(addRecording),
		dismissRecorder: () => {
			closeSheet();
			void session.finishRecording("stopped");
			void session.settleDraft(async (draft) => (await confirmDeletion()) || addRecording(draft));
		},
	};
}
