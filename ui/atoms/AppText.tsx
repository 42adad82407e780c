import type { ReactElement } from "react";
import { Text, type TextProps } from "react-native";
import { useColours } from "../theme/theme";
import { TEXT_VARIANTS, type TextVariant } from "../tokens/typography";

export type TextTone = "text" | "textSecondary" | "accentText" | "danger";

export interface AppTextProps extends TextProps {
	variant?: TextVariant;
	tone?: TextTone;
	/** Overrides `tone`, for text on a tile or on the writer's page. */
	colour?: string;
	isCentred?: boolean;
}

// Body text scales to 200%. Large headings and toolbar labels scale less, as system ones do.
const MAX_FONT_SCALES: Record<TextVariant, number> = {
	title: 1.4,
	subtitle: 1.6,
	heading: 1.8,
	strong: 2,
	body: 2,
	label: 2,
	caption: 2,
	toolbar: 1.15,
};

export function AppText({
	variant = "body",
	tone = "text",
	colour,
	isCentred,
	style,
	...textProps
}: AppTextProps): ReactElement {
	const colours = useColours();
	return (
		<Text
			maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
			{...textProps}
			style={[
				TEXT_VARIANTS[variant],
				{ color: colour ?? colours[tone] },
				isCentred && { textAlign: "center" },
				style,
			]}
		/>
	);
}
