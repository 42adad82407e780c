import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { shallow } from "zustand/shallow";
import { type ItemSummary, listItems } from "@/db/repositories/items";
import { usePlatform } from "@/platform/PlatformContext";
import { useAdultGate } from "@/shared/adultPin/useAdultGate";
import { applyStorageChange } from "@/shared/data/applyStorageChange";
import { useLiveQuery } from "@/shared/data/useLiveQuery";
import { useLeaveConfirmation } from "@/shared/navigation/useLeaveConfirmation";
import { useProfiles } from "@/shared/profiles/ProfileProvider";
import { requestConfirmation } from "@/ui/molecules/ConfirmationHost";
import { createDefaultSetup, type ExamSetup } from "../model/examSetup";
import { startExam } from "../services/examLifecycle";

export interface ExamSetupForm {
	setup: ExamSetup;
	paper: ItemSummary | undefined;
	bars: ItemSummary[];
	isStarting: boolean;
	updateSetup(changes: Partial<ExamSetup>): void;
	/** Without an adult PIN, it offers to set one and starts only if one is set. */
	requestStart(): Promise<void>;
}

export function useExamSetup(initialWorksheetId: string | null): ExamSetupForm {
	const { t } = useTranslation(["exam", "adult"]);
	const services = usePlatform();
	const { id: profileId, name } = useProfiles().activeProfile;
	const { pinService, requestNewPin } = useAdultGate();
	const [initialSetup] = useState(() => createDefaultSetup(name ?? "", initialWorksheetId));
	const [setup, setSetup] = useState(initialSetup);
	const [isStarting, setIsStarting] = useState(false);
	const items = useLiveQuery(
		["worksheets", "vocabBars"],
		useCallback((database) => listItems(database, profileId), [profileId]),
	);
	const paper = items.find(({ id }) => id === setup.worksheetId);

	useLeaveConfirmation(!shallow(setup.candidate, initialSetup.candidate), {
		title: t("setup.leaveTitle"),
		message: t("setup.leaveMessage"),
		confirmLabel: t("setup.leave"),
	});

	async function ensurePin(): Promise<boolean> {
		if (pinService.hasPin()) return true;
		const shouldSetPin = await requestConfirmation({
			title: t("setup.pinTitle"),
			message: t("setup.pinMessage"),
			confirmLabel: t("adult:pin.set"),
		});
		return shouldSetPin && requestNewPin();
	}

	async function requestStart(): Promise<void> {
		setIsStarting(true);
		if (await ensurePin())
			await applyStorageChange(() =>
				startExam(services, profileId, { ...setup, worksheetId: paper?.id ?? null }),
			);
		setIsStarting(false);
	}

	return {
		setup,
		paper,
		bars: items.filter(({ type }) => type === "vocabBar"),
		isStarting,
		updateSetup: (changes) => setSetup((previousSetup) => ({ ...previousSetup, ...changes })),
		requestStart,
	};
}
