import { type ReactElement, useEffect } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { useStore } from "zustand";
import type { Size } from "@/shared/workspace/model/geometry";
import { unprojectPoint } from "@/shared/workspace/model/viewport";
import { useCanvasGesture } from "../hooks/useCanvasGesture";
import type { CellCommands } from "../hooks/useCellCommands";
import { useCellLayouts } from "../hooks/useCellLayouts";
import { useViewport } from "../hooks/useViewport";
import { findCell } from "../model/mindMap";
import { styles } from "./Canvas.styles";
import { CellView } from "./CellView";
import { DotGrid } from "./DotGrid";
import { LinkLayer } from "./LinkLayer";
import { SelectionOverlay } from "./SelectionOverlay";
import { ZoomControls } from "./ZoomControls";

export function Canvas({ commands, screenSize }: { commands: CellCommands; screenSize: Size }): ReactElement {
	const { editor } = commands;
	const { map, selectedCellId, mode } = useStore(editor.store);
	const selectedCell = findCell(map, selectedCellId);
	const { layouts, commitFrame } = useCellLayouts(editor, map.cells);
	const { viewport, fitToScreen, zoomBy } = useViewport({
		cells: map.cells,
		screenSize,
		selectedFrame: selectedCell,
		isEditing: mode === "edit",
	});
	const gesture = useCanvasGesture({ viewport, layouts, selectedCellId, onDrop: commitFrame });
	const cellLayerStyle = useAnimatedStyle(() => {
		const { x, y, scale } = viewport.get();
		return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
	}, [viewport]);
	useEffect(() => {
		editor.getVisibleCentre = () =>
			unprojectPoint({ x: screenSize.w / 2, y: screenSize.h / 2 }, viewport.get());
	}, [editor, viewport, screenSize]);

	return (
		<>
			<GestureDetector gesture={gesture}>
				<View testID="canvas" collapsable={false} style={styles.canvas}>
					<Pressable
						accessible={false}
						tabIndex={-1}
						onPress={() => editor.selectCell(null)}
						style={StyleSheet.absoluteFill}
					>
						<DotGrid viewport={viewport} screenSize={screenSize} />
						<LinkLayer links={map.links} layouts={layouts} viewport={viewport} screenSize={screenSize} />
					</Pressable>
					<Animated.View pointerEvents="box-none" style={[styles.cellLayer, cellLayerStyle]}>
						{map.cells.map((cell, index) => (
							<CellView
								key={cell.id}
								cell={cell}
								isMainIdea={index === 0}
								isSelected={cell === selectedCell}
								layouts={layouts}
								commands={commands}
							/>
						))}
					</Animated.View>
				</View>
			</GestureDetector>
			{mode !== "edit" && <ZoomControls onZoom={zoomBy} onFit={fitToScreen} />}
			{selectedCell && mode === "select" && (
				<SelectionOverlay
					key={selectedCell.id}
					cell={selectedCell}
					layouts={layouts}
					viewport={viewport}
					screenSize={screenSize}
					commands={commands}
				/>
			)}
		</>
	);
}
