import { useCallback, useLayoutEffect, useMemo } from "react";
import { type SharedValue, useSharedValue } from "react-native-reanimated";
import type { Frame } from "@/shared/workspace/model/geometry";
import { type CellLayouts, createCellLayouts } from "../model/cellDrag";
import { type MapCell, setCellFrame } from "../model/mindMap";
import type { WorkspaceEditor } from "../services/WorkspaceEditor";

interface SharedCellLayouts {
	layouts: SharedValue<CellLayouts>;
	commitFrame(cellId: string, frame: Frame): void;
}

/** Mirrors the cells' frames to the UI thread, where a drag changes them until `commitFrame` makes it one undo step. */
export function useCellLayouts(editor: WorkspaceEditor, cells: readonly MapCell[]): SharedCellLayouts {
	const storedLayouts = useMemo(() => createCellLayouts(cells), [cells]);
	const layouts = useSharedValue(storedLayouts);
	useLayoutEffect(() => layouts.set(storedLayouts), [layouts, storedLayouts]);

	const commitFrame = useCallback(
		(cellId: string, frame: Frame) => {
			editor.applyEdit((map) => setCellFrame(map, cellId, frame));
			// A refused edit leaves `cells` unchanged, so the dragged frame is reset here.
			layouts.set(createCellLayouts(editor.store.getState().map.cells));
		},
		[editor, layouts],
	);
	return { layouts, commitFrame };
}
