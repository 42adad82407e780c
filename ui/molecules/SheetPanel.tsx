import BottomSheet, { BottomSheetScrollView, type BottomSheetScrollViewMethods } from "@gorhom/bottom-sheet";
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useKeyboardHeight } from "@/platform/useKeyboardHeight";
import { AppText } from "../atoms/AppText";
import { IconButton } from "../atoms/IconButton";
import { MOTION_DURATION_MS, SPACING } from "../tokens/layout";
import { useModalLayer } from "./SheetHost";
import { useStyles } from "./SheetPanel.styles";

export interface SheetProps {
	isVisible: boolean;
	/** Called when the user dismisses the sheet: Close, Back, a tap outside or a drag down. */
	onClose(): void;
	title: string;
	/** A small line above the title. */
	caption?: string;
	/** Controls between the title and the Close button. */
	headerAccessory?: ReactNode;
	/** Leaves the screen undimmed, for a sheet about text that must stay readable. */
	isScrimHidden?: boolean;
	/** A drag closes the sheet before `onClose` runs, so set this while `onClose` may keep it open. */
	isDragDisabled?: boolean;
	maxHeight?: number;
	/** Buttons that stay in view while the content scrolls. */
	footer?: ReactNode;
	children: ReactNode;
}

const MAX_SHEET_WIDTH = 560;
const ANIMATION_CONFIG = { duration: MOTION_DURATION_MS };

function SheetHandle(): ReactElement {
	const styles = useStyles();
	return <View style={styles.handle} />;
}

export function SheetPanel({
	isVisible,
	onClose,
	title,
	caption,
	headerAccessory,
	isScrimHidden,
	isDragDisabled,
	maxHeight,
	footer,
	children,
}: SheetProps): ReactElement {
	const { t } = useTranslation("common");
	const styles = useStyles();
	const insets = useSafeAreaInsets();
	const { width } = useWindowDimensions();
	const keyboardHeight = useKeyboardHeight();
	const paddingBottom = SPACING.lg + (keyboardHeight > 0 ? 0 : insets.bottom);
	const [footerHeight, setFooterHeight] = useState(0);
	const isTopLayer = useModalLayer(isVisible);
	const sheetRef = useRef<BottomSheet>(null);
	// Runs from -1 (closed) to 0 (open).
	const animatedIndex = useSharedValue(-1);
	const scrimOpacity = useAnimatedStyle(() => ({ opacity: animatedIndex.get() + 1 }), [animatedIndex]);
	useEffect(() => {
		if (!isVisible) sheetRef.current?.close();
	}, [isVisible]);

	const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
	// The title scrolls with the content, so a new title could otherwise be out of view.
	useEffect(() => {
		if (title) scrollViewRef.current?.scrollTo({ y: 0, animated: false });
	}, [title]);

	return (
		<View
			role="dialog"
			aria-label={title}
			aria-modal={isTopLayer}
			aria-hidden={!isTopLayer}
			pointerEvents={isVisible ? "auto" : "none"}
			style={[styles.layer, { bottom: keyboardHeight }]}
		>
			{!isScrimHidden && <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, scrimOpacity]} />}
			<Pressable accessible={false} tabIndex={-1} onPress={() => onClose()} style={StyleSheet.absoluteFill} />
			<BottomSheet
				ref={sheetRef}
				accessible={false}
				accessibilityRole={null}
				accessibilityLabel={null}
				animatedIndex={animatedIndex}
				animationConfigs={ANIMATION_CONFIG}
				enablePanDownToClose={!isDragDisabled}
				overDragResistanceFactor={0}
				// Leaves taps and horizontal drags, such as a slider's, to the content.
				activeOffsetY={[-SPACING.md, SPACING.md]}
				maxDynamicContentSize={maxHeight}
				topInset={insets.top + SPACING.sm}
				backgroundComponent={null}
				handleComponent={SheetHandle}
				onClose={isVisible ? onClose : undefined}
				style={[styles.sheet, { marginHorizontal: Math.max(0, (width - MAX_SHEET_WIDTH) / 2) }]}
			>
				<BottomSheetScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled">
					<View style={[styles.content, { paddingBottom: footer ? footerHeight : paddingBottom }]}>
						<View style={styles.header}>
							<View style={styles.titles}>
								{caption !== undefined && (
									<AppText variant="caption" tone="textSecondary">
										{caption}
									</AppText>
								)}
								<AppText role="heading" variant="heading">
									{title}
								</AppText>
							</View>
							{headerAccessory}
							<IconButton icon="close" variant="raised" label={t("close")} onPress={onClose} />
						</View>
						{children}
					</View>
				</BottomSheetScrollView>
				{footer ? (
					<View
						onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
						style={[styles.footer, { paddingBottom }]}
					>
						{footer}
					</View>
				) : null}
			</BottomSheet>
		</View>
	);
}
