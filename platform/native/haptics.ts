import { ImpactFeedbackStyle, impactAsync, NotificationFeedbackType, notificationAsync } from "expo-haptics";
import type { HapticFeedback, Haptics } from "../Haptics";

const FEEDBACK_FUNCTIONS: Record<HapticFeedback, () => Promise<void>> = {
	longPress: () => impactAsync(ImpactFeedbackStyle.Medium),
	lock: () => impactAsync(ImpactFeedbackStyle.Rigid),
	unlock: () => notificationAsync(NotificationFeedbackType.Success),
};

export const haptics: Haptics = {
	playFeedback: (feedback) => {
		FEEDBACK_FUNCTIONS[feedback]().catch((error: unknown) =>
			console.warn(`Haptic feedback ${feedback} failed`, error),
		);
	},
};
