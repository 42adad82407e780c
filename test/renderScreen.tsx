import "@/locales/i18n";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { renderAsync } from "@testing-library/react-native";
import { DeviceProviders } from "@/composition/providers/DeviceProviders";
import { SessionProviders } from "@/composition/providers/SessionProviders";

const Stack = createNativeStackNavigator();

/** Renders one screen or component inside the app's providers. `renderContent` receives `navigation` and `route`. */
export function renderScreen(services, renderContent, params = {}) {
	return renderAsync(
		<DeviceProviders services={services}>
			<SessionProviders>
				<Stack.Navigator screenOptions={{ headerShown: false }}>
					<Stack.Screen name="Subject" initialParams={params}>
						{renderContent}
					</Stack.Screen>
				</Stack.Navigator>
			</SessionProviders>
		</DeviceProviders>,
	);
}
