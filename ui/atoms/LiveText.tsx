import { type ReactElement, useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";
import { AppText, type AppTextProps } from "./AppText";

interface LiveTextProps extends AppTextProps {
	children: string;
	isAnnounced?: boolean;
}

/** Text that a screen reader announces when it appears or changes. */
export function LiveText({ isAnnounced = true, ...textProps }: LiveTextProps): ReactElement {
	const text = textProps.children;
	// iOS has no live regions.
	useEffect(() => {
		if (isAnnounced && Platform.OS === "ios") AccessibilityInfo.announceForAccessibility(text);
	}, [isAnnounced, text]);
	return <AppText accessibilityLiveRegion={isAnnounced ? "polite" : "none"} {...textProps} />;
}
