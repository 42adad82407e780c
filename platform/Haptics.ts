export type HapticFeedback = "longPress" | "lock" | "unlock";

export interface Haptics {
	/** Does nothing on a device without a vibration motor. */
	playFeedback(feedback: HapticFeedback): void;
}
