import { createContext, use } from "react";
import { StyleSheet } from "react-native";
import { DARK_COLOURS, LIGHT_COLOURS, type ThemeColours } from "../tokens/colours";

export type ColourScheme = "light" | "dark";

export const ColourSchemeContext = createContext<ColourScheme>("dark");

export function useColours(): ThemeColours {
	return use(ColourSchemeContext) === "dark" ? DARK_COLOURS : LIGHT_COLOURS;
}

/** Builds a style sheet for each theme once, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
	buildStyles: (colours: ThemeColours) => Styles,
): () => Styles {
	const stylesByScheme = {
		dark: StyleSheet.create(buildStyles(DARK_COLOURS)),
		light: StyleSheet.create(buildStyles(LIGHT_COLOURS)),
	};
	return () => stylesByScheme[use(ColourSchemeContext)];
}
