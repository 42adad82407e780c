import { createContext, createElement, type ReactNode, use } from "react";
import { Dimensions, StyleSheet, Text, TextInput, type TextProps, type TextStyle } from "react-native";

/** What React.forwardRef returns. */
interface ForwardRefComponent {
	render(props: TextProps, ref: unknown): ReactNode;
}

type ScalingProps = Pick<TextProps, "allowFontScaling" | "maxFontSizeMultiplier">;

/** Nested text inherits these props. */
const ScalingContext = createContext<ScalingProps>({});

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
		component.render = (props, ref) => {
			const { allowFontScaling, maxFontSizeMultiplier } = { ...use(ScalingContext), ...props };
			const scaling = { allowFontScaling, maxFontSizeMultiplier };
			const style = [props.style, getScaledStyle({ ...props, ...scaling }, fontScale)];
			return createElement(ScalingContext, { value: scaling }, render({ ...props, style }, ref));
		};
	}
}
