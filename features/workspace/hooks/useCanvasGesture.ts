import { useMemo } from "react";
import { type ComposedGesture, Gesture } from "react-native-gesture-handler";
import { cancelAnimation, type SharedValue, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import type { Frame } from "@/shared/workspace/model/geometry";
import { type Viewport, zoomViewport } from "@/shared/workspace/model/viewport";
import { applyDragOffset, type CellDrag, type CellLayouts, findCellDrag } from "../model/cellDrag";

interface CanvasGestureOptions {
	viewport: SharedValue<Viewport>;
	layouts: SharedValue<CellLayouts>;
	selectedCellId: string | null;
	/** Called once, on the React Native thread, when a move or resize ends. */
	onDrop(cellId: string, frame: Frame): void;
}

const MIN_DRAG_DISTANCE = 8;

/** One gesture for the whole canvas, on the UI thread: it pans, zooms, and moves or resizes the cell under the finger. */
export function useCanvasGesture({
	viewport,
	layouts,
	selectedCellId,
	onDrop,
}: CanvasGestureOptions): ComposedGesture {
	const activeDrag = useSharedValue<CellDrag | null>(null);

	return useMemo(() => {
		function cancelDrag(): void {
			"worklet";
			const startLayout = activeDrag.get()?.startLayout;
			if (startLayout) layouts.set({ ...layouts.get(), [startLayout.id]: startLayout });
			activeDrag.set(null);
		}

		const pan = Gesture.Pan()
			.withTestId("canvas-pan")
			.minDistance(MIN_DRAG_DISTANCE)
			.averageTouches(true)
			.onBegin(({ x, y }) => {
				activeDrag.set(findCellDrag(layouts.get(), selectedCellId, { x, y }, viewport.get()));
			})
			.onStart(() => cancelAnimation(viewport))
			.onChange((event) => {
				if (event.numberOfPointers > 1) cancelDrag();
				const drag = activeDrag.get();
				const { x, y, scale } = viewport.get();
				if (!drag) viewport.set({ x: x + event.changeX, y: y + event.changeY, scale });
				if (!drag || drag.startLayout.locked) return;
				const { kind, startLayout, startPoint } = drag;
				const offset = { x: (event.x - startPoint.x) / scale, y: (event.y - startPoint.y) / scale };
				const layout = { ...startLayout, ...applyDragOffset(startLayout, kind, offset) };
				layouts.set({ ...layouts.get(), [layout.id]: layout });
			})
			.onEnd((_event, isCompleted) => {
				const drag = activeDrag.get();
				const layout = drag && layouts.get()[drag.startLayout.id];
				if (isCompleted && layout) scheduleOnRN(onDrop, layout.id, layout);
				else cancelDrag();
			});

		const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
			viewport.set(zoomViewport(viewport.get(), scaleChange, { x: focalX, y: focalY }));
		});

		return Gesture.Simultaneous(pan, pinch);
	}, [viewport, layouts, activeDrag, selectedCellId, onDrop]);
}
