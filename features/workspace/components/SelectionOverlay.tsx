import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import Animated, { type SharedValue, useAnimatedStyle, useDerivedValue } from "react-native-reanimated";
import { clampNumber } from "@/shared/math/clampNumber";
import type { Frame, Point, Size } from "@/shared/workspace/model/geometry";
import { projectFrame, type Viewport } from "@/shared/workspace/model/viewport";
import { Icon } from "@/ui/atoms/Icon";
import { IconButton } from "@/ui/atoms/IconButton";
import { showToast } from "@/ui/molecules/ToastHost";
import { ColourSchemeContext } from "@/ui/theme/theme";
import { SPACING } from "@/ui/tokens/layout";
import type { CellCommands } from "../hooks/useCellCommands";
import { type CellLayouts, RESIZE_HANDLE_OFFSET } from "../model/cellDrag";
import type { MapCell } from "../model/mindMap";
import { BAR_SIZE, HANDLE_SIZE, styles } from "./SelectionOverlay.styles";

interface SelectionOverlayProps {
	cell: MapCell;
	layouts: SharedValue<CellLayouts>;
	viewport: SharedValue<Viewport>;
	screenSize: Size;
	commands: CellCommands;
}

const BAR_GAP = 20;
const ZOOM_CONTROLS_CLEARANCE = 64;

/** On the side away from the parent, which the writer taps to add the next idea, where that fits. Always on screen. */
function getBarPosition(cellFrame: Frame, isParentBelow: boolean, screenSize: Size): Point {
	"worklet";
	const maxX = screenSize.w - BAR_SIZE.w - SPACING.sm;
	const maxY = screenSize.h - BAR_SIZE.h - ZOOM_CONTROLS_CLEARANCE;
	const belowY = cellFrame.y + cellFrame.h + BAR_GAP;
	const aboveY = cellFrame.y - BAR_GAP - BAR_SIZE.h;
	const isAbove = belowY > maxY || (isParentBelow && aboveY >= SPACING.sm);
	return {
		x: clampNumber(cellFrame.x + (cellFrame.w - BAR_SIZE.w) / 2, SPACING.sm, maxX),
		y: clampNumber(isAbove ? aboveY : belowY, SPACING.sm, maxY),
	};
}

/** The selected cell's tools and resize handle. They follow the cell at a constant size. */
export function SelectionOverlay({
	cell,
	layouts,
	viewport,
	screenSize,
	commands,
}: SelectionOverlayProps): ReactElement {
	const { t } = useTranslation("workspace");
	const { editor } = commands;
	const { cells, links } = editor.getContent().map;
	const parentCellId = links.find((link) => link.toCellId === cell.id)?.fromCellId;
	const isParentBelow = cells.some(({ id, y }) => id === parentCellId && y > cell.y);
	const cellFrame = useDerivedValue(
		() => projectFrame(layouts.get()[cell.id] ?? cell, viewport.get()),
		[layouts, viewport, cell],
	);
	const barStyle = useAnimatedStyle(() => {
		const { x, y } = getBarPosition(cellFrame.get(), isParentBelow, screenSize);
		return { transform: [{ translateX: x }, { translateY: y }] };
	}, [cellFrame, isParentBelow, screenSize]);
	const handleStyle = useAnimatedStyle(() => {
		const { x, y, w, h } = cellFrame.get();
		const offset = RESIZE_HANDLE_OFFSET - HANDLE_SIZE / 2;
		return { transform: [{ translateX: x + w + offset }, { translateY: y + h + offset }] };
	}, [cellFrame]);

	return (
		<ColourSchemeContext value="dark">
			{!cell.locked && (
				<Animated.View testID="resize-handle" style={[styles.floating, styles.handle, handleStyle]}>
					<Icon name="arrow-top-left-bottom-right" size={12} />
				</Animated.View>
			)}
			<Animated.View
				role="toolbar"
				aria-label={t("actions.label")}
				style={[styles.floating, styles.bar, barStyle]}
			>
				<IconButton
					icon="volume-high"
					label={t("actions.speak")}
					isDisabled={!cell.text && cell.kind !== "voice"}
					onPress={() => commands.speakCell(cell)}
				/>
				<IconButton icon="pencil-outline" label={t("actions.edit")} onPress={() => editor.setMode("edit")} />
				<IconButton icon="plus" label={t("actions.addChild")} onPress={() => editor.addTextCell()} />
				<IconButton icon="vector-line" label={t("actions.link")} onPress={() => editor.setMode("link")} />
				{cell.locked ? (
					<IconButton
						icon="lock"
						label={t("actions.locked")}
						onPress={() => showToast({ message: t("lock.hint") })}
						onLongPress={() => commands.handleLongPress(cell)}
					/>
				) : (
					<IconButton
						icon="lock-open-variant-outline"
						label={t("actions.lock")}
						onPress={() => commands.setLocked(cell, true)}
					/>
				)}
				<IconButton icon="dots-horizontal" label={t("actions.more")} onPress={() => editor.setMode("menu")} />
			</Animated.View>
		</ColourSchemeContext>
	);
}
