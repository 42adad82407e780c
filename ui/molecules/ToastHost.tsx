import { type ReactElement, useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { create } from "zustand";
import { AppText } from "../atoms/AppText";
import { Button } from "../atoms/Button";
import { Icon } from "../atoms/Icon";
import { MOTION_DURATION_MS, SPACING } from "../tokens/layout";
import { useStyles } from "./ToastHost.styles";

interface Toast {
	message: string;
	tone?: keyof typeof TONE_ICONS;
	action?: { label: string; onPress(): void };
}

const TONE_ICONS = {
	info: { name: "information-outline", tone: "textSecondary" },
	success: { name: "check-circle-outline", tone: "accentText" },
	error: { name: "alert-circle-outline", tone: "danger" },
} as const;

// Display time grows with the message, at a slow reader's pace.
const BASE_DURATION_MS = 2500;
const DURATION_PER_CHARACTER_MS = 90;

const useToastState = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Shows a short message over the header, replacing the current one. */
export function showToast(toast: Toast): void {
	useToastState.setState({ toast });
}

function hideToast(): void {
	useToastState.setState({ toast: null });
}

/** A screen calls this on leaving when its toasts' actions depend on its state. A plain message stays. */
export function hideActionToast(): void {
	if (useToastState.getState().toast?.action) hideToast();
}

export function ToastHost(): ReactElement | null {
	const styles = useStyles();
	const insets = useSafeAreaInsets();
	const { toast } = useToastState();
	useEffect(() => {
		if (!toast) return;
		AccessibilityInfo.announceForAccessibility(toast.message);
		const hideTimer = setTimeout(
			hideToast,
			BASE_DURATION_MS + toast.message.length * DURATION_PER_CHARACTER_MS,
		);
		return () => clearTimeout(hideTimer);
	}, [toast]);
	useEffect(() => hideToast, []);

	if (!toast) return null;
	const { message, tone = "info", action } = toast;
	return (
		<View
			pointerEvents={action ? "box-none" : "none"}
			style={[styles.layer, { top: insets.top + SPACING.xs }]}
		>
			<Animated.View role="status" entering={FadeIn.duration(MOTION_DURATION_MS)} style={styles.toast}>
				<Icon {...TONE_ICONS[tone]} />
				<AppText variant="label" style={styles.message}>
					{message}
				</AppText>
				{action && (
					<Button
						variant="link"
						label={action.label}
						onPress={() => {
							hideToast();
							action.onPress();
						}}
					/>
				)}
			</Animated.View>
		</View>
	);
}
