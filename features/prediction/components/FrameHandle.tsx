import { type PropsWithChildren, type ReactElement, useMemo } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { Touchable } from "@/ui/atoms/Touchable";
import type { PanelFrame } from "../hooks/usePanelFrame";
import type { moveFrame } from "../model/panelFrame";
import { styles } from "./FrameHandle.styles";

const DRAG_THRESHOLD = 4;

interface FrameHandleProps {
	label: string;
	panelFrame: PanelFrame;
	/** The worklet that applies a drag's translation to the frame. */
	transformFrame: typeof moveFrame;
	/** True while the buttons that replace this drag are shown. */
	isExpanded: boolean;
	onPress(): void;
	style: StyleProp<ViewStyle>;
}

export function FrameHandle({
	label,
	panelFrame: { area, frame, liveFrame, saveFrame },
	transformFrame,
	isExpanded,
	onPress,
	style,
	children,
}: PropsWithChildren<FrameHandleProps>): ReactElement {
	const wasDragged = useSharedValue(false);
	const panGesture = useMemo(
		() =>
			Gesture.Pan()
				.minDistance(DRAG_THRESHOLD)
				.onBegin(() => wasDragged.set(false))
				.onStart(() => wasDragged.set(true))
				.onUpdate((event) =>
					liveFrame.set(transformFrame(frame, event.translationX, event.translationY, area)),
				)
				.onEnd(() => scheduleOnRN(saveFrame, liveFrame.get())),
		[area, frame, liveFrame, saveFrame, transformFrame, wasDragged],
	);

	/** The handle moves with the pointer, so the release that ends a drag can also arrive as a press. */
	function handlePress(): void {
		if (wasDragged.get()) wasDragged.set(false);
		else onPress();
	}

	return (
		<GestureDetector gesture={panGesture}>
			<View collapsable={false} style={style}>
				<Touchable aria-label={label} aria-expanded={isExpanded} onPress={handlePress} style={styles.button}>
					{children}
				</Touchable>
			</View>
		</GestureDetector>
	);
}
