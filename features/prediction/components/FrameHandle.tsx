import { type PropsWithChildren, type ReactElement, useMemo, useRef } from "react";
import { type GestureResponderEvent, type StyleProp, View, type ViewStyle } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { scheduleOnRN } from "react-native-worklets";
import { Touchable } from "@/ui/atoms/Touchable";
import type { PanelFrame } from "../hooks/usePanelFrame";
import type { moveFrame } from "../model/panelFrame";
import { styles } from "./FrameHandle.styles";

const DRAG_THRESHOLD = 8;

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
	const pressStartRef = useRef<{ pageX: number; pageY: number }>(null);
	const panGesture = useMemo(
		() =>
			Gesture.Pan()
				.minDistance(DRAG_THRESHOLD)
				.onUpdate((event) =>
					liveFrame.set(transformFrame(frame, event.translationX, event.translationY, area)),
				)
				.onEnd(() => scheduleOnRN(saveFrame, liveFrame.get())),
		[area, frame, liveFrame, saveFrame, transformFrame],
	);

	/** The handle moves with the pointer, so the release that ends a drag can also arrive as a press. */
	function handlePress({ nativeEvent: end }: GestureResponderEvent): void {
		const start = pressStartRef.current ?? end;
		const isDrag = Math.hypot(end.pageX - start.pageX, end.pageY - start.pageY) > DRAG_THRESHOLD;
		if (!isDrag) onPress();
	}

	function handlePressIn({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
		pressStartRef.current = { pageX, pageY };
	}

	return (
		<GestureDetector gesture={panGesture}>
			<View collapsable={false} style={style}>
				<Touchable
					aria-label={label}
					aria-expanded={isExpanded}
					onPressIn={handlePressIn}
					onPress={handlePress}
					style={styles.button}
				>
					{children}
				</Touchable>
			</View>
		</GestureDetector>
	);
}
