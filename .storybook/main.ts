import type { StorybookConfig } from "@storybook/react-native-web-vite";
import { mergeConfig } from "vite";

const config: StorybookConfig = {
	stories: ["../ui/**/*.stories.tsx"],
	framework: {
		name: "@storybook/react-native-web-vite",
		options: { pluginReactOptions: { babel: { plugins: ["react-native-worklets/plugin"] } } },
	},
	// expo-modules-core imports declared classes without `import type`, which the dependency optimiser rejects.
	viteFinal: (viteConfig) =>
		mergeConfig(viteConfig, { optimizeDeps: { rolldownOptions: { shimMissingExports: true } } }),
};

export default config;
