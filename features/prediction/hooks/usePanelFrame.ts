import { useCallback, useLayoutEffect, useMemo } from "react";
import { type SharedValue, useSharedValue } from "react-native-reanimated";
import type { Rectangle } from "@/shared/editor/messages";
import { useSettings, useSettingsStore } from "@/shared/settings/useSettings";
import { clampFrame, getDefaultFrame, getFrameToSave, type PanelArea } from "../model/panelFrame";

export interface PanelFrame {
	area: PanelArea;
	/** The saved frame, fitted to `area`. Fitting does not change what is saved. */
	frame: Rectangle;
	/** Follows a drag on the UI thread, and otherwise equals `frame`. */
	liveFrame: SharedValue<Rectangle>;
	saveFrame(frame: Rectangle): void;
}

export function usePanelFrame(area: PanelArea): PanelFrame {
	const settingsStore = useSettingsStore();
	const storedFrame = useSettings((settings) => settings.predictorFrame);
	const savedFrame = useMemo(() => storedFrame ?? getDefaultFrame(area), [storedFrame, area]);
	const frame = useMemo(() => clampFrame(savedFrame, area), [savedFrame, area]);

	const liveFrame = useSharedValue(frame);
	useLayoutEffect(() => liveFrame.set(frame), [liveFrame, frame]);

	const saveFrame = useCallback(
		(displayedFrame: Rectangle) =>
			settingsStore.setState({ predictorFrame: getFrameToSave(displayedFrame, savedFrame, area) }),
		[settingsStore, savedFrame, area],
	);
	return { area, frame, liveFrame, saveFrame };
}
