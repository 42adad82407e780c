import { useEffect, useEffectEvent } from "react";
import { usePlatform } from "./PlatformContext";

/** While `isEnabled`, Android's Back button calls `onBack` instead of leaving the screen. */
export function useBackButton(isEnabled: boolean, onBack: () => void): void {
	const { backButton } = usePlatform();
	const handleBack = useEffectEvent(onBack);
	useEffect(() => {
		if (!isEnabled) return;
		return backButton.subscribe(() => {
			handleBack();
			return true;
		});
	}, [backButton, isEnabled]);
}
