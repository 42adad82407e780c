import { useEffect } from "react";
import { AppState } from "react-native";
import { shallow } from "zustand/shallow";
import { updateWorksheet } from "@/db/repositories/worksheets";
import type { Worksheet } from "@/db/schema/worksheets";
import { usePlatform } from "@/platform/PlatformContext";
import { Autosave } from "@/shared/autosave/Autosave";
import type { Viewer } from "../services/Viewer";

/** Remembers the reading position and the view. Reading is not an edit, so `updatedAt` stays and a failure is silent. */
export function usePositionSaving(viewer: Viewer | undefined, worksheetId: string | undefined): void {
	const { database } = usePlatform();
	useEffect(() => {
		if (!viewer || !worksheetId) return;
		const { statusStore, stateStore } = viewer;
		const autosave = new Autosave<Partial<Worksheet>>((columns) =>
			updateWorksheet(database, worksheetId, columns),
		);
		const scheduleSave = (): void =>
			autosave.schedule({
				readingPosition: statusStore.getState().position,
				viewMode: stateStore.getState().viewMode,
			});
		const unsubscribeStatus = statusStore.subscribe(({ position }, previous) => {
			if (!shallow(position, previous.position)) scheduleSave();
		});
		const unsubscribeState = stateStore.subscribe(({ viewMode }, previous) => {
			if (viewMode !== previous.viewMode) scheduleSave();
		});
		const appStateSubscription = AppState.addEventListener("change", () => autosave.flush());
		return () => {
			unsubscribeStatus();
			unsubscribeState();
			appStateSubscription.remove();
			autosave.flush();
			autosave.discard();
		};
	}, [database, viewer, worksheetId]);
}
