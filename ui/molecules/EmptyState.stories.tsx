import type { Meta, StoryObj } from "@storybook/react-native-web-vite";
import { fn } from "storybook/test";
import { Button } from "../atoms/Button";
import { EmptyState } from "./EmptyState";

const meta = {
	component: EmptyState,
	args: {
		image: "wifi-off",
		title: "You are offline",
		message: "Connect to the internet to browse resources",
	},
} satisfies Meta<typeof EmptyState>;
export default meta;

type Story = StoryObj<typeof meta>;

export const WithAction: Story = { args: { children: <Button label="Retry" onPress={fn()} /> } };
