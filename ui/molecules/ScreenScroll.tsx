import type { ReactElement } from "react";
import { ScrollView, type ScrollViewProps } from "react-native";
import { styles } from "./ScreenScroll.styles";

/** A screen's scrolling body, with the screen margin and the gap between cards. */
export function ScreenScroll({ contentContainerStyle, ...scrollProps }: ScrollViewProps): ReactElement {
	return (
		<ScrollView
			keyboardShouldPersistTaps="handled"
			{...scrollProps}
			contentContainerStyle={[styles.content, contentContainerStyle]}
		/>
	);
}
