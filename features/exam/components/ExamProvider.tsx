import { type PropsWithChildren, type ReactElement, useEffect, useMemo } from "react";
import { usePlatform } from "@/platform/PlatformContext";
import { useProfileId } from "@/shared/profiles/ProfileProvider";
import { AllowedToolsContext } from "@/shared/tools/AllowedToolsContext";
import { getAllowedTools } from "@/shared/tools/allowedTools";
import { useActiveExamSession } from "../hooks/useExamSession";
import { recordRestart, startExitRecording } from "../services/exitRecording";

/** Provides the allowed tools from the first render on. During an exam it also records exits and keeps the screen awake. */
export function ExamProvider({ children }: PropsWithChildren): ReactElement {
	const services = usePlatform();
	const profileId = useProfileId();
	const examSession = useActiveExamSession();
	const isExamActive = examSession !== undefined;
	const allowedTools = useMemo(() => getAllowedTools(examSession ?? null), [examSession]);

	// The provider mounts at launch and after the crash screen.
	useEffect(() => recordRestart(services, profileId), [services, profileId]);

	useEffect(() => {
		if (!isExamActive) return;
		const stopExitRecording = startExitRecording(services, profileId);
		services.setKeepAwake(true);
		return () => {
			stopExitRecording();
			services.setKeepAwake(false);
		};
	}, [services, profileId, isExamActive]);

	return <AllowedToolsContext value={allowedTools}>{children}</AllowedToolsContext>;
}
