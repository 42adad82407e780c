import type { PropsWithChildren, ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import { useKeyboardHeight } from "@/platform/useKeyboardHeight";

const MIN_HEIGHT_WITH_HEADER = 260;

/** Gives the header's space to the text while the keyboard fills most of the window, as on a phone in landscape. */
export function CollapsibleHeader({ children }: PropsWithChildren): ReactElement {
	const keyboardHeight = useKeyboardHeight();
	const { height } = useWindowDimensions();
	const isCollapsed = keyboardHeight > 0 && height - keyboardHeight < MIN_HEIGHT_WITH_HEADER;
	return <View style={{ display: isCollapsed ? "none" : "flex" }}>{children}</View>;
}
