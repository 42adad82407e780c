import type { ReactElement } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useKeyboardHeight } from "@/platform/useKeyboardHeight";

/** Fills the space of the keyboard, or of the home bar when the keyboard is hidden. */
export function KeyboardSpacer(): ReactElement {
	const height = Math.max(useKeyboardHeight(), useSafeAreaInsets().bottom);
	return <View style={{ height }} />;
}
