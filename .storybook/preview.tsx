import "@/locales/i18n";
import type { Preview } from "@storybook/react-native-web-vite";
import { loadAsync as loadFonts } from "expo-font";
import { View } from "react-native";
import { DeviceProviders } from "@/composition/providers/DeviceProviders";
import { createBackButton } from "@/dev/preview/services/backButton";
import { createKeyboardObserver } from "@/dev/preview/services/keyboardObserver";
import type { PlatformServices } from "@/platform/PlatformServices";
import { FONT_ASSETS } from "@/shared/fonts/fonts";
import { SheetHost } from "@/ui/molecules/SheetHost";
import { ColourSchemeContext } from "@/ui/theme/theme";
import { DARK_COLOURS, LIGHT_COLOURS } from "@/ui/tokens/colours";
import { SPACING } from "@/ui/tokens/layout";

// The kit uses only these two capabilities.
const services = { backButton: createBackButton(), keyboard: createKeyboardObserver() } as PlatformServices;

const preview: Preview = {
	parameters: { layout: "fullscreen" },
	globalTypes: { theme: { toolbar: { icon: "mirror", items: ["dark", "light"], dynamicTitle: true } } },
	initialGlobals: { theme: "dark" },
	beforeAll: () => loadFonts(FONT_ASSETS),
	decorators: [
		(Story, { globals }) => (
			<div
				style={{
					display: "flex",
					height: "100vh",
					background: (globals.theme === "dark" ? DARK_COLOURS : LIGHT_COLOURS).background,
				}}
			>
				<DeviceProviders services={services}>
					<ColourSchemeContext value={globals.theme}>
						<SheetHost>
							<View style={{ maxWidth: 390, padding: SPACING.lg }}>
								<Story />
							</View>
						</SheetHost>
					</ColourSchemeContext>
				</DeviceProviders>
			</div>
		),
	],
};

export default preview;
