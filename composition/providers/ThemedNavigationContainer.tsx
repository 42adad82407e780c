import { DefaultTheme, NavigationContainer, type Theme } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { type PropsWithChildren, type ReactElement, useEffect } from "react";
import { useColorScheme } from "react-native";
import { useSettings } from "@/shared/settings/useSettings";
import { type ColourScheme, ColourSchemeContext } from "@/ui/theme/theme";
import { DARK_COLOURS, LIGHT_COLOURS, type ThemeColours } from "@/ui/tokens/colours";

function createNavigationTheme(colours: ThemeColours, isDark: boolean): Theme {
	const { background, text, border, accentText, danger } = colours;
	return {
		...DefaultTheme,
		dark: isDark,
		colors: { background, card: background, text, border, primary: accentText, notification: danger },
	};
}

const NAVIGATION_THEMES: Record<ColourScheme, Theme> = {
	dark: createNavigationTheme(DARK_COLOURS, true),
	light: createNavigationTheme(LIGHT_COLOURS, false),
};

/** Applies the chosen theme to the kit, the navigators, the status bar and the root view. */
export function ThemedNavigationContainer({ children }: PropsWithChildren): ReactElement {
	const systemScheme = useColorScheme() === "light" ? "light" : "dark";
	const themeSetting = useSettings((settings) => settings.theme);
	const scheme = themeSetting === "system" ? systemScheme : themeSetting;
	const navigationTheme = NAVIGATION_THEMES[scheme];
	useEffect(() => {
		void setBackgroundColorAsync(navigationTheme.colors.background);
	}, [navigationTheme]);
	return (
		<ColourSchemeContext value={scheme}>
			<StatusBar style={scheme === "dark" ? "light" : "dark"} />
			<NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
				{children}
			</NavigationContainer>
		</ColourSchemeContext>
	);
}
