import { type BottomTabNavigationOptions, createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ResourcesScreen } from "@/features/resources/screens/ResourcesScreen";
import type { TabRoutes } from "@/shared/navigation/routes";
import { Icon, type IconName } from "@/ui/atoms/Icon";
import { useColours } from "@/ui/theme/theme";
import { TEXT_VARIANTS } from "@/ui/tokens/typography";
import { LibraryTab } from "../tabs/LibraryTab";
import { SettingsTab } from "../tabs/SettingsTab";

const Tabs = createBottomTabNavigator<TabRoutes>();
const TAB_BAR_HEIGHT = 58;

function createTabOptions(
	title: string,
	activeIcon: IconName,
	inactiveIcon: IconName,
): BottomTabNavigationOptions {
	return {
		title,
		tabBarIcon: ({ focused, color }) => <Icon name={focused ? activeIcon : inactiveIcon} colour={color} />,
	};
}

export function TabNavigator(): ReactElement {
	const { t } = useTranslation("common");
	const colours = useColours();
	const insets = useSafeAreaInsets();
	return (
		<Tabs.Navigator
			screenOptions={{
				headerShown: false,
				tabBarInactiveTintColor: colours.textSecondary,
				tabBarLabelPosition: "below-icon",
				tabBarLabelStyle: { ...TEXT_VARIANTS.toolbar, fontWeight: "normal" },
				tabBarAllowFontScaling: false,
				tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: 2 },
			}}
		>
			<Tabs.Screen
				name="Library"
				component={LibraryTab}
				options={createTabOptions(t("tabs.library"), "folder-text", "folder-text-outline")}
			/>
			<Tabs.Screen
				name="Resources"
				component={ResourcesScreen}
				options={createTabOptions(t("tabs.resources"), "compass", "compass-outline")}
			/>
			<Tabs.Screen
				name="Settings"
				component={SettingsTab}
				options={createTabOptions(t("tabs.settings"), "cog", "cog-outline")}
			/>
		</Tabs.Navigator>
	);
}
