import { useEffect, useRef } from "react";
import { useWindowDimensions } from "react-native";
import { type SharedValue, useSharedValue, withTiming } from "react-native-reanimated";
import { useSettings } from "@/shared/settings/useSettings";
import { type Frame, getBounds, getCentre, type Size } from "@/shared/workspace/model/geometry";
import {
	fitViewport,
	projectPoint,
	revealFrame,
	type Viewport,
	zoomViewport,
} from "@/shared/workspace/model/viewport";
import { MOTION_DURATION_MS } from "@/ui/tokens/layout";

interface ViewportOptions {
	cells: readonly Frame[];
	screenSize: Size;
	/** Kept on screen. */
	selectedFrame: Frame | undefined;
	/** Also zooms in until `selectedFrame` is readable. */
	isEditing: boolean;
}

interface ViewportControls {
	viewport: SharedValue<Viewport>;
	fitToScreen(): void;
	zoomBy(factor: number): void;
}

const MIN_EDITING_SCALE = 0.75;
const UNSCALED_FONT_SIZE = 20;

function animateViewport(viewport: SharedValue<Viewport>, { x, y, scale }: Viewport): void {
	viewport.set(withTiming({ x, y, scale }, { duration: MOTION_DURATION_MS }));
}

/** The canvas transform. It starts fitted to the screen. */
export function useViewport({
	cells,
	screenSize,
	selectedFrame,
	isEditing,
}: ViewportOptions): ViewportControls {
	const { fontScale } = useWindowDimensions();
	const fontSize = useSettings((settings) => settings.fontSize);
	// A small map opens enlarged for a writer who has chosen large text.
	const maxFitScale = Math.max(fontScale, fontSize / UNSCALED_FONT_SIZE);
	const getFittedViewport = (): Viewport => fitViewport(getBounds(cells), screenSize, maxFitScale);
	const viewport = useSharedValue(getFittedViewport());
	const previousSizeRef = useRef(screenSize);

	// The keyboard or a rotation resizes the canvas around its centre.
	useEffect(() => {
		const previousSize = previousSizeRef.current;
		previousSizeRef.current = screenSize;
		if (!selectedFrame && previousSize === screenSize) return;
		const { x, y, scale } = viewport.get();
		let target = {
			x: x + (screenSize.w - previousSize.w) / 2,
			y: y + (screenSize.h - previousSize.h) / 2,
			scale,
		};
		if (selectedFrame && isEditing && scale < MIN_EDITING_SCALE)
			target = zoomViewport(
				target,
				MIN_EDITING_SCALE / scale,
				projectPoint(getCentre(selectedFrame), target),
			);
		animateViewport(viewport, selectedFrame ? revealFrame(target, selectedFrame, screenSize) : target);
	}, [viewport, screenSize, selectedFrame, isEditing]);

	return {
		viewport,
		fitToScreen: () => animateViewport(viewport, getFittedViewport()),
		zoomBy: (factor) =>
			animateViewport(
				viewport,
				zoomViewport(viewport.get(), factor, getCentre({ x: 0, y: 0, ...screenSize })),
			),
	};
}
