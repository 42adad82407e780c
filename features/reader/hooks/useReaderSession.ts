import { useIsFocused } from "@react-navigation/native";
import { useCallback, useEffect, useEffectEvent, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import type { AppDatabase } from "@/db/database";
import { isEndedExamPaper } from "@/db/repositories/answers";
import type { Worksheet } from "@/db/schema/worksheets";
import { usePlatform } from "@/platform/PlatformContext";
import type { Autosave } from "@/shared/autosave/Autosave";
import { useAutosave } from "@/shared/autosave/useAutosave";
import { useLiveQuery } from "@/shared/data/useLiveQuery";
import { useSettingsStore } from "@/shared/settings/useSettings";
import { useSpeech } from "@/shared/speech/SpeechProvider";
import { showToast } from "@/ui/molecules/ToastHost";
import { AnswerSession } from "../services/AnswerSession";
import { saveAnswers } from "../services/answerStorage";
import { loadViewerFile } from "../services/loadViewerFile";
import { Playback, START_POSITION } from "../services/Playback";
import { Viewer } from "../services/Viewer";
import { usePositionSaving } from "./usePositionSaving";
import { getViewerAppearance, useViewerAppearance } from "./useViewerAppearance";
import { useWorksheet } from "./useWorksheet";

interface OpenWorksheet {
	worksheetId: string;
	viewer: Viewer;
	answers: AnswerSession;
}

export interface ReaderSession extends OpenWorksheet {
	/** The stored row. The viewer's state has the latest answers. */
	worksheet: Worksheet;
	playback: Playback;
	/** Holds the pending write of the answers. */
	autosave: Autosave<() => void>;
	canAnswer: boolean;
}

/** Opens a worksheet for reading and answering. Returns null when there is none. An ended exam's paper is always read-only. */
export function useReaderSession(worksheetId: string | null, isReadOnly = false): ReaderSession | null {
	const { t } = useTranslation("reader");
	const services = usePlatform();
	const settingsStore = useSettingsStore();
	const speech = useSpeech();
	const worksheet = useWorksheet(worksheetId);
	const autosave = useAutosave<() => void>((writeAnswers) => writeAnswers());
	const isExamEnded = useLiveQuery(
		["examSessions"],
		useCallback(
			(database: AppDatabase) => worksheetId !== null && isEndedExamPaper(database, worksheetId),
			[worksheetId],
		),
	);
	const canAnswer = worksheet?.format === "pdf" && !isReadOnly && !isExamEnded;

	function openWorksheet(row: Worksheet): OpenWorksheet {
		const initialState = {
			fieldValues: row.fieldValues,
			answerBoxes: row.answerBoxes,
			viewMode: row.viewMode,
			zoom: 1,
			appearance: getViewerAppearance(settingsStore.getState()),
			fontFaceCss: "",
			labels: t("viewer", { returnObjects: true }),
			sentence: null,
			word: null,
			selectedBoxName: null,
			isPlacingBox: false,
			isReadOnly: !canAnswer,
		};
		const viewer = new Viewer(initialState, row.readingPosition ?? START_POSITION, () =>
			loadViewerFile(services, row),
		);
		const answers = new AnswerSession(viewer, row.writtenFieldNames, {
			createId: services.createId,
			onChange: (latestAnswers, isTyping) => {
				autosave.schedule(() => saveAnswers(services, row, latestAnswers));
				if (!isTyping) autosave.flush();
			},
		});
		return { worksheetId: row.id, viewer, answers };
	}

	const [opened, setOpened] = useState(() => worksheet && openWorksheet(worksheet));
	if (opened?.worksheetId !== worksheet?.id) setOpened(worksheet && openWorksheet(worksheet));
	const viewer = opened?.viewer;
	useEffect(() => () => viewer?.disconnectPage(), [viewer]);
	useViewerAppearance(viewer);
	usePositionSaving(viewer, opened?.worksheetId);
	useEffect(() => {
		viewer?.stateStore.setState({ isReadOnly: !canAnswer, selectedBoxName: null, isPlacingBox: false });
	}, [viewer, canAnswer]);

	const playback = useMemo(
		() => viewer && new Playback(viewer, speech, () => showToast({ message: t("viewer.noText") })),
		[viewer, speech, t],
	);
	const isFocused = useIsFocused();
	useEffect(() => () => playback?.reading.stop(), [playback]);
	// A screen above this one can have answered the same worksheet.
	const reloadAnswers = useEffectEvent(() => {
		if (worksheet && autosave.statusStore.getState() === "saved") opened?.answers.loadAnswers(worksheet);
	});
	useEffect(() => {
		if (isFocused) reloadAnswers();
		else playback?.reading.pause();
	}, [playback, isFocused]);

	return worksheet && opened && playback ? { ...opened, worksheet, playback, autosave, canAnswer } : null;
}
