import "@/locales/i18n";
import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { useFonts } from "expo-font";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { type ReactElement, useEffect } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { BackupProvider } from "@/features/account/components/BackupProvider";
import { FilesHost } from "@/features/files/components/FilesHost";
import type { PlatformServices } from "@/platform/PlatformServices";
import { FONT_ASSETS } from "@/shared/fonts/fonts";
import { CrashScreen } from "./CrashScreen";
import { RootNavigator } from "./navigation/RootNavigator";
import { DeviceProviders } from "./providers/DeviceProviders";
import { SessionProviders } from "./providers/SessionProviders";

export function App({ services }: { services: PlatformServices }): ReactElement | null {
	const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...MaterialCommunityIcons.font });
	// After a font error the app still starts, in the system font.
	const isReady = areFontsLoaded || fontError !== null;
	useEffect(() => {
		if (isReady) hideSplashScreen();
	}, [isReady]);

	if (!isReady) return null;
	return (
		<DeviceProviders services={services}>
			<ErrorBoundary FallbackComponent={CrashScreen}>
				<SessionProviders>
					<BackupProvider>
						<RootNavigator />
					</BackupProvider>
					<FilesHost />
				</SessionProviders>
			</ErrorBoundary>
		</DeviceProviders>
	);
}
