import type { ReactNode } from "react";
import { Dimensions, StyleSheet, Text, TextInput, type TextProps, type TextStyle } from "react-native";

/** What React.forwardRef returns. */
interface ForwardRefComponent {
	render(props: TextProps, ref: unknown): ReactNode;
}

/** As on iOS and Android, the scale applies to fontSize and lineHeight, up to maxFontSizeMultiplier. */
function getScaledStyle(props: TextProps, fontScale: number): TextStyle {
	if (props.allowFontScaling === false) return {};
	const multiplier = Math.min(fontScale, props.maxFontSizeMultiplier || fontScale);
	const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
	return {
		...(fontSize && { fontSize: fontSize * multiplier }),
		...(lineHeight && { lineHeight: lineHeight * multiplier }),
	};
}

/** Simulates the system text size. react-native-web always reports a fontScale of 1, and never scales text. */
export function simulateFontScale(fontScale: number): void {
	function reportFontScale(): void {
		Dimensions.get("window").fontScale = fontScale;
	}

	reportFontScale();
	// A resize replaces the dimensions object. This listener runs before those of the components.
	Dimensions.addEventListener("change", reportFontScale);
	for (const component of [Text, TextInput] as unknown as ForwardRefComponent[]) {
		const { render } = component;
		component.render = (props, ref) =>
			render({ ...props, style: [props.style, getScaledStyle(props, fontScale)] }, ref);
	}
}
