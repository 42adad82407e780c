import { useNavigation } from "@react-navigation/native";
import { useEffectEvent, useLayoutEffect } from "react";
import { usePlatform } from "@/platform/PlatformContext";

/** While the screen is focused, Android's Back button calls `onBack`, unless a `useBackButton` handler takes it. */
export function useScreenBackButton(onBack: () => void): void {
	const { backButton } = usePlatform();
	const navigation = useNavigation();
	const handleBack = useEffectEvent(() => {
		if (!navigation.isFocused()) return false;
		onBack();
		return true;
	});
	// Handlers run newest first, and a layout effect subscribes before the effects of the screen's panels.
	useLayoutEffect(() => backButton.subscribe(() => handleBack()), [backButton]);
}
