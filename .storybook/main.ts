import type { StorybookConfig } from "@storybook/react-native-web-vite";

const config: StorybookConfig = {
	stories: ["../ui/**/*.stories.tsx"],
	framework: {
		name: "@storybook/react-native-web-vite",
		options: { pluginReactOptions: { babel: { plugins: ["react-native-worklets/plugin"] } } },
	},
};

export default config;
