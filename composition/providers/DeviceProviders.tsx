import type { PropsWithChildren, ReactElement } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { PlatformContext } from "@/platform/PlatformContext";
import type { PlatformServices } from "@/platform/PlatformServices";

/** Providers that read no stored data, so the crash screen can rely on them. */
export function DeviceProviders({
	services,
	children,
}: PropsWithChildren<{ services: PlatformServices }>): ReactElement {
	return (
		<PlatformContext value={services}>
			<GestureHandlerRootView>
				<SafeAreaProvider initialMetrics={initialWindowMetrics}>
					<KeyboardProvider>{children}</KeyboardProvider>
				</SafeAreaProvider>
			</GestureHandlerRootView>
		</PlatformContext>
	);
}
