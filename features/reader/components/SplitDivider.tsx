import { type ReactElement, useRef } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useStyles } from "./WorksheetSplit.styles";

interface SplitDividerProps {
	isSideBySide: boolean;
	/** The worksheet's width or height, in points. */
	size: number;
	onResize(size: number): void;
	onTap(): void;
}

export function SplitDivider({ isSideBySide, size, onResize, onTap }: SplitDividerProps): ReactElement {
	const { t } = useTranslation("reader");
	const styles = useStyles();
	const startSizeRef = useRef(size);
	const dragGesture = Gesture.Pan()
		.runOnJS(true)
		.onStart(() => {
			startSizeRef.current = size;
		})
		.onUpdate(({ translationX, translationY }) =>
			onResize(startSizeRef.current + (isSideBySide ? translationX : translationY)),
		);
	const tapGesture = Gesture.Tap()
		.runOnJS(true)
		.onStart(() => onTap());
	return (
		<GestureDetector gesture={Gesture.Race(dragGesture, tapGesture)}>
			<View
				accessible
				role="button"
				aria-label={t("worksheet.resize")}
				accessibilityActions={[{ name: "activate" }]}
				onAccessibilityAction={() => onTap()}
				style={[styles.divider, isSideBySide && [styles.verticalDivider, { left: size }]]}
			>
				<View style={[styles.grip, isSideBySide && styles.verticalGrip]} />
			</View>
		</GestureDetector>
	);
}
